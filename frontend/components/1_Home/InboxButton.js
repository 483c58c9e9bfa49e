/** Opens the Inbox. Its badge counts unread messages, apart from requests and muted chats. */
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import Messages from 'iconsax-react-nativejs/dist/esm/Messages';
import { getUnreadConversationsQuery } from '../../../backend/chat/conversationQueries.js';
import useInbox from '../../hooks/chat/useInbox.js';
import useLiveList from '../../hooks/useLiveList.js';
import useSession from '../../hooks/useSession.js';
import IconButton from '../IconButton.js';

export default function InboxButton() {
    const navigation = useNavigation();
    const { items } = useLiveList(getUnreadConversationsQuery(useSession().userId));
    // Keeps the cached conversations current, so that the Inbox opens at once and offline.
    useInbox('all');

    return (
        <IconButton
            icon={Messages}
            label="Inbox"
            badgeCount={sumBy(items, (conversation) => conversation.unreadCount)}
            onPress={() => navigation.navigate('Inbox')}
        />
    );
}
