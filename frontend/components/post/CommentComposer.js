/** The field for a new comment. Unsent text is kept when the sheet closes. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import enqueueComment from '../../../backend/comments/enqueueComment.js';
import describeError from '../../helper/describeError.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppTextInput from '../AppTextInput.js';
import SendButton from '../chat/SendButton.js';
import FormError from '../FormError.js';

export default function CommentComposer({ postId }) {
    const [text, setText] = useUnsentText(`comment:${postId}`);
    const [errorMessage, setErrorMessage] = useState(null);

    async function submitComment() {
        setErrorMessage(null);
        setText('');
        try {
            await enqueueComment(postId, text);
        } catch (error) {
            setText(text);
            setErrorMessage(describeError(error));
        }
    }

    return (
        <View style={styles.composer}>
            <FormError message={errorMessage} />
            <View style={styles.row}>
                <AppTextInput
                    aria-label="Add a comment"
                    placeholder="Add a comment"
                    enterKeyHint="send"
                    submitBehavior="submit"
                    value={text}
                    style={styles.input}
                    onChangeText={setText}
                    onSubmitEditing={submitComment}
                />
                <SendButton
                    label="Send comment"
                    disabled={text.trim() === ''}
                    onPress={submitComment}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    input: {
        flex: 1,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
});
