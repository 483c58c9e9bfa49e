/** A match's options: view the card or the profile, unmatch, report and block. */
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import HeartSlash from 'iconsax-react-nativejs/dist/esm/HeartSlash';
import User from 'iconsax-react-nativejs/dist/esm/User';
import confirmUnmatch from '../../helper/dating/confirmUnmatch.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import CardSheet from '../dating/CardSheet.js';
import OptionsButton from '../OptionsButton.js';
import { createBlockOption, createReportOption } from '../report/safetyOptions.js';

export default function MatchOptionsButton({ match: { member, card } }) {
    const openMember = useOpenMember();
    const reportTarget = card
        ? { title: 'Report card', targetType: 'datingCard', targetId: card.id }
        : { title: 'Report account', targetType: 'user', targetId: member.id };

    const options = [
        card && {
            icon: Gallery,
            label: 'View card',
            renderSheet: (onClose) => (
                <CardSheet title="Dating card" card={card} onClose={onClose} />
            ),
        },
        { icon: User, label: 'View profile', onPress: () => openMember(member) },
        {
            icon: HeartSlash,
            label: 'Unmatch',
            isDestructive: true,
            onPress: () => confirmUnmatch(member),
        },
        createReportOption({ ...reportTarget, member }),
        createBlockOption(member),
    ];
    return (
        <OptionsButton label={`Options for ${member.name}`} title={member.name} options={options} />
    );
}
