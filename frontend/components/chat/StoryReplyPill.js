/** The field on a story that replies to its author in their direct chat. */
import { Keyboard, StyleSheet, View } from 'react-native';
import { enqueueMessage, getDirectDestination } from '../../../backend/chat/messageActions.js';
import showSentToast from '../../helper/chat/showSentToast.js';
import showError from '../../helper/showError.js';
import useSession from '../../hooks/useSession.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppTextInput from '../AppTextInput.js';
import SendButton from './SendButton.js';

export default function StoryReplyPill({ story, onFocusChange, style }) {
    const { userId } = useSession();
    const [text, setText] = useUnsentText(`storyReply:${story.id}`);
    const hasText = text.trim() !== '';

    async function sendReply() {
        if (!hasText) return;
        const reply = { kind: 'story_reply', postId: story.id, body: text };
        setText('');
        try {
            await enqueueMessage(getDirectDestination(userId, story.authorId), reply);
            Keyboard.dismiss();
            showSentToast();
        } catch (error) {
            setText(text);
            showError(error);
        }
    }

    return (
        <View style={[styles.row, style]}>
            <AppTextInput
                aria-label="Reply to story"
                placeholder="Reply"
                placeholderTextColor={colors.onPhotoMuted}
                cursorColor={colors.onPhoto}
                keyboardAppearance="dark"
                enterKeyHint="send"
                value={text}
                style={styles.input}
                onChangeText={setText}
                onFocus={() => onFocusChange(true)}
                onBlur={() => onFocusChange(false)}
                onSubmitEditing={sendReply}
            />
            {hasText && <SendButton label="Send reply" onPress={sendReply} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', gap: spacing.sm },
    input: {
        flex: 1,
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.lg,
        borderWidth: 1,
        borderColor: colors.onPhotoTrack,
        borderRadius: radii.pill,
        color: colors.onPhoto,
        backgroundColor: colors.darkPill,
    },
});
