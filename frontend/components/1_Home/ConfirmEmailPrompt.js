/** Asks a new member to confirm their email, until they do or dismiss it. */
import { useQuery } from '@tanstack/react-query';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    getEmailPromptQuery,
    setEmailPromptVisible,
} from '../../../backend/accounts/emailPrompt.js';
import { ConfirmEmailSheet } from '../../deferred/sheets.js';
import useSession from '../../hooks/useSession.js';
import { colors, radii, spacing } from '../../theme.js';
import Banner from '../Banner.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';

export default function ConfirmEmailPrompt() {
    const { user } = useSession();
    const { data: isVisible } = useQuery(getEmailPromptQuery(user.id));
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    return (
        <>
            {isVisible && !user.isAddressConfirmed && (
                <View style={styles.prompt}>
                    <Banner
                        icon={Sms}
                        message="Confirm your email"
                        actionLabel="Get code"
                        style={styles.banner}
                        onAction={() => setIsSheetOpen(true)}
                    />
                    <IconButton
                        icon={CloseIcon}
                        iconSize={18}
                        label="Not now"
                        color={colors.secondaryText}
                        onPress={() => setEmailPromptVisible(user.id, false)}
                    />
                </View>
            )}
            {isSheetOpen && <ConfirmEmailSheet isOpen onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    prompt: {
        flexDirection: 'row',
        alignItems: 'center',
        marginHorizontal: spacing.gutter,
        marginBottom: spacing.sm,
        borderRadius: radii.bubble,
        backgroundColor: colors.tint,
    },
    banner: { flex: 1, paddingRight: 0 },
});
