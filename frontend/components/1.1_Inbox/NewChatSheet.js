/** The sheet that starts a chat with a member, or a new group. */
import Sheet from '../Sheet.js';
import NewChatList from './NewChatList.js';

export default function NewChatSheet({ isOpen, onClose }) {
    return (
        <Sheet isOpen={isOpen} title="New chat" size="tall" onClose={onClose}>
            <NewChatList />
        </Sheet>
    );
}
