/** A view-once photo in a bubble. A recipient can press it once, while online. */
import { useNavigation } from '@react-navigation/native';
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import { StyleSheet } from 'react-native';
import { describeMessage } from '../../../functions/domain/messageText.js';
import showToast from '../../helper/showToast.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

function getOpenedText({ senderId, viewedBy = [] }, { userId, kind }) {
    if (senderId !== userId) return viewedBy.includes(userId) ? 'Opened' : null;
    if (viewedBy.length === 0) return null;
    return kind === 'group' ? `Opened by ${viewedBy.length}` : 'Opened';
}

export default function ViewOnceAttachment({ message, conversation, palette, onLongPress }) {
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const openedText = getOpenedText(message, conversation);
    const Icon = openedText ? EyeSlash : Eye;

    function openPhoto() {
        if (message.senderId === conversation.userId)
            showToast("You can't open a view-once photo that you sent.");
        else if (openedText) showToast('This photo has already been opened.');
        else if (!isOnline) showToast("You're offline. Connect to open this photo.");
        else navigation.navigate('ViewOncePhoto', { messageId: message.id });
    }

    return (
        <Touchable isWide style={styles.row} onPress={openPhoto} onLongPress={onLongPress}>
            <Icon size={20} color={openedText ? palette.mutedText : palette.accent} />
            <AppText
                variant="chat"
                color={openedText ? palette.mutedText : palette.text}
                style={styles.label}
            >
                {openedText ?? describeMessage(message, conversation)}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingVertical: spacing.md,
        paddingHorizontal: 13,
    },
    label: { flexShrink: 1 },
});
