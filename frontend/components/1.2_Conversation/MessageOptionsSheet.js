/** What can be done with a message: react, reply, copy, and unsend or report. Mount it to open it. */
import Back from 'iconsax-react-nativejs/dist/esm/Back';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { setReaction, unsendMessage } from '../../../backend/chat/messageActions.js';
import { describeMessage, getSenderName } from '../../../functions/domain/messageText.js';
import { formatMessageTime } from '../../helper/chat/buildMessageRows.js';
import copyText from '../../helper/copyText.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showError from '../../helper/showError.js';
import useNow from '../../hooks/useNow.js';
import OptionsSheet from '../OptionsSheet.js';
import { OTHER_PALETTE } from './bubblePalettes.js';
import Quote from './Quote.js';
import ReactionPicker from './ReactionPicker.js';

export default function MessageOptionsSheet({ message, conversation, onReply, onReport, onClose }) {
    const now = useNow();
    const isOwn = message.senderId === conversation.userId;

    function selectReaction(emoji) {
        onClose();
        setReaction(message.id, emoji).catch(showError);
    }

    function confirmUnsend() {
        runConfirmedAction({
            title: 'Unsend this message?',
            message: 'It is removed for everyone in the chat. They may have seen it already.',
            confirmLabel: 'Unsend',
            action: () => unsendMessage(message.id),
        });
    }

    const options = [
        { icon: Back, label: 'Reply', onPress: onReply },
        message.body && { icon: Copy, label: 'Copy', onPress: () => copyText(message.body) },
        isOwn && { icon: Trash, label: 'Unsend', isDestructive: true, onPress: confirmUnsend },
        !isOwn && { icon: Flag, label: 'Report', isDestructive: true, onPress: onReport },
    ];
    const header = (
        <>
            <Quote
                title={getSenderName(message.senderId, conversation)}
                text={describeMessage(message, conversation)}
                palette={OTHER_PALETTE}
            />
            <ReactionPicker
                message={message}
                conversation={conversation}
                onSelect={selectReaction}
            />
        </>
    );

    return (
        <OptionsSheet
            isOpen
            title={formatMessageTime(message.createdAt, now)}
            header={header}
            options={options}
            onClose={onClose}
        />
    );
}
