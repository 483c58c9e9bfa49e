/** An icon that opens the direct chat with `member`, for rows too narrow for MessageButton. */
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import useOpenDirectChat from '../../hooks/chat/useOpenDirectChat.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';

export default function MessageIconButton({ member }) {
    const { openChat, isOpening } = useOpenDirectChat();
    return (
        <IconButton
            icon={Messages2}
            label={`Message ${member.handle}`}
            color={colors.action}
            disabled={isOpening}
            onPress={() => openChat(member.id)}
        />
    );
}
