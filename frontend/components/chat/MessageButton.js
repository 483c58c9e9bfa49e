/** Opens the direct chat with `member`. */
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat.js';
import Button from '../Button.js';

export default function MessageButton({ member, ...buttonProps }) {
    const { openChat, isOpening } = useOpenDirectChat();
    return (
        <Button
            label="Message"
            variant="tinted"
            isLoading={isOpening}
            onPress={() => openChat(member.id)}
            {...buttonProps}
        />
    );
}
