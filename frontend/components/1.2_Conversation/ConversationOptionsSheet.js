/** The options of a direct or match chat. Mount it to open it. */
import HeartSlash from 'iconsax-react-nativejs/dist/esm/HeartSlash';
import User from 'iconsax-react-nativejs/dist/esm/User';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import VolumeSlash from 'iconsax-react-nativejs/dist/esm/VolumeSlash';
import { setConversationMuted } from '../../../backend/chat/conversationActions.js';
import confirmUnmatch from '../../helper/dating/confirmUnmatch.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import OptionsSheet from '../OptionsSheet.js';
import { createBlockOption, createReportOption } from '../report/safetyOptions.js';

export default function ConversationOptionsSheet({ conversation, onClose }) {
    const openMember = useOpenMember();
    const { isMuted, members } = conversation;
    const [member] = members;

    function toggleMuted() {
        setConversationMuted(conversation, !isMuted).then(
            () => showToast(isMuted ? 'Chat unmuted.' : 'Chat muted.'),
            showError,
        );
    }

    const options = [
        { icon: User, label: 'View profile', onPress: () => openMember(member) },
        {
            icon: isMuted ? VolumeHigh : VolumeSlash,
            label: isMuted ? 'Unmute' : 'Mute',
            onPress: toggleMuted,
        },
        conversation.kind === 'match' && {
            icon: HeartSlash,
            label: 'Unmatch',
            isDestructive: true,
            onPress: () => confirmUnmatch(member),
        },
        createReportOption({
            title: 'Report account',
            targetType: 'user',
            targetId: member.id,
            member,
        }),
        createBlockOption(member),
    ];

    return <OptionsSheet isOpen title="Chat options" options={options} onClose={onClose} />;
}
