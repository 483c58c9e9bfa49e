/** One chat: direct, match or group. */
import ConversationBody from '../components/1.2_Conversation/ConversationBody.js';
import ConversationHeader from '../components/1.2_Conversation/ConversationHeader.js';
import VoicePlayerProvider from '../components/1.2_Conversation/VoicePlayerProvider.js';
import ConversationLoader from '../components/chat/ConversationLoader.js';
import Screen from '../components/Screen.js';

export default function Conversation({ route }) {
    const { conversationId } = route.params;
    return (
        <ConversationLoader key={conversationId} conversationId={conversationId}>
            {(conversation) => (
                <Screen>
                    <ConversationHeader conversation={conversation} />
                    <VoicePlayerProvider>
                        <ConversationBody conversation={conversation} />
                    </VoicePlayerProvider>
                </Screen>
            )}
        </ConversationLoader>
    );
}
