/** What can be done with a message: react, reply, copy, and unsend or report. */
import { setStringAsync } from 'expo-clipboard';
import Back from 'iconsax-react-nativejs/dist/esm/Back';
import Copy from 'iconsax-react-nativejs/dist/esm/Copy';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { StyleSheet, View } from 'react-native';
import { setReaction, unsendMessage } from '../../../backend/chat/messageActions.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import { spacing } from '../../theme.js';
import LinkRow from '../LinkRow.js';
import ReactionPicker from './ReactionPicker.js';

export default function MessageOptions({ message, conversation, onReply, onReport, onClose }) {
    const isOwn = message.senderId === conversation.userId;

    function selectReaction(emoji) {
        onClose();
        setReaction(message.id, emoji).catch(showError);
    }

    async function copyText() {
        showToast((await setStringAsync(message.body)) ? 'Copied.' : "That couldn't be copied.");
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
        message.body && { icon: Copy, label: 'Copy', onPress: copyText },
        isOwn && { icon: Trash, label: 'Unsend', isDestructive: true, onPress: confirmUnsend },
        !isOwn && { icon: Flag, label: 'Report', isDestructive: true, onPress: onReport },
    ];

    return (
        <View style={styles.options}>
            <ReactionPicker
                message={message}
                conversation={conversation}
                onSelect={selectReaction}
            />
            {options.filter(Boolean).map(({ onPress, ...option }) => (
                <LinkRow
                    key={option.label}
                    {...option}
                    hasChevron={false}
                    onPress={() => {
                        onClose();
                        onPress();
                    }}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    options: { gap: spacing.sm },
});
