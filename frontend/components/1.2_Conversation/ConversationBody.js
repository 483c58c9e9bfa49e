/** A chat's messages above its composer, kept clear of the keyboard. */
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useMessages from '../../hooks/chat/useMessages.js';
import usePresence from '../../hooks/chat/usePresence.js';
import { colors } from '../../theme.js';
import Composer from './Composer.js';
import ConnectionStatus from './ConnectionStatus.js';
import MessageList from './MessageList.js';
import MessageSheets from './MessageSheets.js';
import RequestBar from './RequestBar.js';
import VanishBanner from './VanishBanner.js';

export default function ConversationBody({ conversation }) {
    const insets = useSafeAreaInsets();
    const { list, messages } = useMessages(conversation);
    const [replyToId, setReplyToId] = useState(null);
    const [selectedId, setSelectedId] = useState(null);
    const clearReply = useCallback(() => setReplyToId(null), []);
    usePresence(conversation, list);

    const findMessage = (messageId) =>
        messages.find(({ id, deletedAt }) => id === messageId && !deletedAt);
    const { isRequest, lastMessage, userId } = conversation;
    const isAwaitingDecision = isRequest && Boolean(lastMessage) && lastMessage.senderId !== userId;

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.body}
        >
            {conversation.vanish && <VanishBanner />}
            <View style={styles.messages}>
                <MessageList
                    conversation={conversation}
                    list={list}
                    messages={messages}
                    onReply={setReplyToId}
                    onOpenOptions={setSelectedId}
                />
                <ConnectionStatus list={list} />
            </View>
            <View style={{ paddingBottom: insets.bottom }}>
                {isAwaitingDecision ? (
                    <RequestBar conversation={conversation} />
                ) : (
                    <Composer
                        conversation={conversation}
                        replyTo={findMessage(replyToId)}
                        onClearReply={clearReply}
                    />
                )}
            </View>
            <MessageSheets
                conversation={conversation}
                message={findMessage(selectedId)}
                onReply={setReplyToId}
                onClose={() => setSelectedId(null)}
            />
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    messages: { flex: 1, backgroundColor: colors.surface },
});
