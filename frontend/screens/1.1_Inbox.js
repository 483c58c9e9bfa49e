/** The member's chats, newest first, under All, Groups and Requests. */
import Edit from 'iconsax-react-nativejs/dist/esm/Edit';
import MessageQuestion from 'iconsax-react-nativejs/dist/esm/MessageQuestion';
import Messages1 from 'iconsax-react-nativejs/dist/esm/Messages1';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import InboxRow from '../components/1.1_Inbox/InboxRow.js';
import NewChatSheet from '../components/1.1_Inbox/NewChatSheet.js';
import EmptyState from '../components/EmptyState.js';
import IconButton from '../components/IconButton.js';
import OfflineBanner from '../components/OfflineBanner.js';
import PagedList from '../components/PagedList.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SegmentedControl from '../components/SegmentedControl.js';
import useInbox from '../hooks/chat/useInbox.js';
import { spacing } from '../theme.js';

export default function Inbox({ navigation }) {
    const [folder, setFolder] = useState('all');
    const [isNewChatOpen, setIsNewChatOpen] = useState(false);
    const lists = {
        all: useInbox('all'),
        groups: useInbox('groups'),
        requests: useInbox('requests'),
    };
    const openNewChat = () => setIsNewChatOpen(true);

    const { items: requests, hasMore: hasMoreRequests } = lists.requests;
    const requestCountText = `${requests.length}${hasMoreRequests ? '+' : ''}`;
    const folderOptions = [
        { value: 'all', label: 'All' },
        { value: 'groups', label: 'Groups' },
        {
            value: 'requests',
            label: requests.length > 0 ? `Requests (${requestCountText})` : 'Requests',
        },
    ];

    const emptyStates = {
        all: {
            icon: Messages1,
            title: 'No chats yet',
            message: 'Message a friend to plan your next session.',
            actionLabel: 'Start a chat',
            onAction: openNewChat,
        },
        groups: {
            icon: Profile2User,
            title: 'No groups yet',
            message: 'Get the people you train with into one chat.',
            actionLabel: 'Start a group',
            onAction: () => navigation.navigate('NewGroup'),
        },
        requests: {
            icon: MessageQuestion,
            title: 'No requests',
            message: "First messages from people you don't follow wait here.",
        },
    };

    return (
        <Screen>
            <ScreenHeader
                title="Inbox"
                right={<IconButton icon={Edit} label="New chat" onPress={openNewChat} />}
            />
            <SegmentedControl
                label="Inbox folders"
                options={folderOptions}
                value={folder}
                style={styles.folders}
                onChange={setFolder}
            />
            <OfflineBanner />
            <PagedList
                key={folder}
                list={lists[folder]}
                renderItem={({ item }) => <InboxRow conversation={item} />}
                emptyState={<EmptyState {...emptyStates[folder]} />}
            />
            <NewChatSheet isOpen={isNewChatOpen} onClose={() => setIsNewChatOpen(false)} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    folders: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
