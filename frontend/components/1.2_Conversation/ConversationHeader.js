/** Who a chat is with, the vanish mode toggle and the chat's options. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Ghost from 'iconsax-react-nativejs/dist/esm/Ghost';
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setVanishMode } from '../../../backend/chat/conversationActions.js';
import {
    getConversationSubtitle,
    getConversationTitle,
} from '../../helper/chat/conversationText.js';
import showError from '../../helper/showError.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import ConversationAvatar from '../chat/ConversationAvatar.js';
import IconButton from '../IconButton.js';
import ScreenHeader from '../ScreenHeader.js';
import Touchable from '../Touchable.js';
import ConversationOptionsSheet from './ConversationOptionsSheet.js';

export default function ConversationHeader({ conversation }) {
    const navigation = useNavigation();
    const openMember = useOpenMember();
    const [areOptionsOpen, setAreOptionsOpen] = useState(false);
    const { id, kind, members, vanish, isRequest, isTextOnly } = conversation;
    const vanishToggle = useMutation({
        mutationFn: () => setVanishMode(id, !vanish),
        onError: showError,
    });

    const isGroup = kind === 'group';
    const canToggleVanish = vanish || !(isGroup || isRequest || isTextOnly);
    const openGroupSettings = () => navigation.navigate('GroupSettings', { conversationId: id });

    const actions = (
        <>
            {canToggleVanish && (
                <IconButton
                    role="switch"
                    label="Vanish mode"
                    isSelected={vanish}
                    icon={Ghost}
                    iconVariant={vanish ? 'Bold' : 'Linear'}
                    variant={vanish ? 'tinted' : 'plain'}
                    disabled={vanishToggle.isPending}
                    onPress={() => vanishToggle.mutate()}
                />
            )}
            <IconButton
                icon={More}
                label={isGroup ? 'Group Settings' : 'Chat options'}
                onPress={isGroup ? openGroupSettings : () => setAreOptionsOpen(true)}
            />
        </>
    );

    return (
        <ScreenHeader right={actions}>
            <Touchable
                isWide
                style={styles.identity}
                onPress={isGroup ? openGroupSettings : () => openMember(members[0])}
            >
                <ConversationAvatar conversation={conversation} size={42} />
                <View style={styles.names}>
                    <AppText variant="name" numberOfLines={1}>
                        {getConversationTitle(conversation)}
                    </AppText>
                    <AppText variant="caption" numberOfLines={1}>
                        {getConversationSubtitle(conversation)}
                    </AppText>
                </View>
            </Touchable>
            {areOptionsOpen && (
                <ConversationOptionsSheet
                    conversation={conversation}
                    onClose={() => setAreOptionsOpen(false)}
                />
            )}
        </ScreenHeader>
    );
}

const styles = StyleSheet.create({
    identity: { flexDirection: 'row', gap: spacing.md, marginVertical: spacing.sm },
    names: { flex: 1 },
});
