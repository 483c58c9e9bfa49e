/** A match's options: view the card or the profile, unmatch, report and block. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import HeartSlash from 'iconsax-react-nativejs/dist/esm/HeartSlash';
import More from 'iconsax-react-nativejs/dist/esm/More';
import User from 'iconsax-react-nativejs/dist/esm/User';
import { useState } from 'react';
import confirmBlock from '../../helper/confirmBlock.js';
import confirmUnmatch from '../../helper/dating/confirmUnmatch.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import CardSheet from '../dating/CardSheet.js';
import IconButton from '../IconButton.js';
import OptionsSheet from '../OptionsSheet.js';
import ReportSheet from '../report/ReportSheet.js';

export default function MatchOptionsButton({ match: { member, card } }) {
    const openMember = useOpenMember();
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);

    const destructiveOptions = [
        { icon: HeartSlash, label: 'Unmatch', onPress: () => confirmUnmatch(member) },
        { icon: Flag, label: 'Report', onPress: () => setOpenSheet('report') },
        { icon: Forbidden2, label: 'Block', onPress: () => confirmBlock(member) },
    ];
    const options = [
        card && { icon: Gallery, label: 'View card', onPress: () => setOpenSheet('card') },
        { icon: User, label: 'View profile', onPress: () => openMember(member) },
        ...destructiveOptions.map((option) => ({ ...option, isDestructive: true })),
    ];
    const reportTarget = card
        ? { title: 'Report card', targetType: 'datingCard', targetId: card.id }
        : { title: 'Report account', targetType: 'user', targetId: member.id };

    return (
        <>
            <IconButton
                icon={More}
                label={`Options for ${member.name}`}
                onPress={() => setOpenSheet('options')}
            />
            <OptionsSheet
                isOpen={openSheet === 'options'}
                title={member.name}
                options={options}
                onClose={closeSheet}
            />
            {openSheet === 'card' && card && (
                <CardSheet title="Dating card" card={card} onClose={closeSheet} />
            )}
            {openSheet === 'report' && (
                <ReportSheet {...reportTarget} member={member} onClose={closeSheet} />
            )}
        </>
    );
}
