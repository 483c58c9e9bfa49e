/** A group's name, members and notifications, and the way to leave it. */
import GroupDetails from '../components/1.3_GroupSettings/GroupDetails.js';
import ConversationLoader from '../components/chat/ConversationLoader.js';

export default function GroupSettings({ route }) {
    return (
        <ConversationLoader conversationId={route.params.conversationId}>
            {(conversation) => <GroupDetails group={conversation} />}
        </ConversationLoader>
    );
}
