/** Writes a message: text, a photo or a voice note, optionally as a reply. Unsent text is kept. */
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
    enqueueMessage,
    enqueuePhoto,
    enqueueVoiceNote,
} from '../../../backend/chat/messageActions.js';
import describeError from '../../helper/describeError.js';
import useUnsentText from '../../hooks/useUnsentText.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import SendButton from '../chat/SendButton.js';
import FormError from '../FormError.js';
import ComposerInput from './ComposerInput.js';
import PhotoButton from './PhotoButton.js';
import RecordButton from './RecordButton.js';
import ReplyBar from './ReplyBar.js';
import VoiceRecorder from './VoiceRecorder.js';

function Composer({ conversation, replyTo, onClearReply }) {
    const [text, setText] = useUnsentText(`message:${conversation.id}`);
    const [errorMessage, setErrorMessage] = useState(null);
    const [isRecording, setIsRecording] = useState(false);
    const { isTextOnly, vanish } = conversation;
    const replyToId = replyTo?.id ?? null;
    const hasText = text.trim() !== '';
    // Replacing the button would otherwise delay the frame that shows a sent message.
    const showsSendButton = useDeferredValue(hasText) || isTextOnly;

    async function sendText() {
        if (!hasText) return;
        setErrorMessage(null);
        setText('');
        try {
            await enqueueMessage(conversation, { body: text, replyToId });
            onClearReply();
        } catch (error) {
            setText(text);
            setErrorMessage(describeError(error));
        }
    }

    const sendPhoto = useCallback(
        async (photo, fields) => {
            await enqueuePhoto(conversation, photo, { ...fields, replyToId });
            onClearReply();
        },
        [conversation, replyToId, onClearReply],
    );

    async function sendVoiceNote(recording) {
        await enqueueVoiceNote(conversation, recording, { replyToId });
        onClearReply();
    }

    return (
        <View style={styles.composer}>
            {isTextOnly && (
                <AppText variant="caption" style={styles.hint}>
                    Text only until they accept your request.
                </AppText>
            )}
            {replyTo && (
                <ReplyBar message={replyTo} conversation={conversation} onCancel={onClearReply} />
            )}
            <FormError message={errorMessage} />
            {isRecording ? (
                <VoiceRecorder onSend={sendVoiceNote} onClose={() => setIsRecording(false)} />
            ) : (
                <View style={styles.row}>
                    {!isTextOnly && (
                        <PhotoButton conversationId={conversation.id} onSend={sendPhoto} />
                    )}
                    <ComposerInput
                        placeholder={vanish ? 'Vanishing message' : 'Message'}
                        value={text}
                        replyToId={replyToId}
                        onChangeText={setText}
                        onSend={sendText}
                    />
                    {showsSendButton ? (
                        <SendButton
                            label="Send"
                            disabled={isTextOnly && !hasText}
                            onPress={sendText}
                        />
                    ) : (
                        <RecordButton onStart={() => setIsRecording(true)} />
                    )}
                </View>
            )}
        </View>
    );
}

export default memo(Composer);

const styles = StyleSheet.create({
    composer: { gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
    hint: { textAlign: 'center' },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
});
