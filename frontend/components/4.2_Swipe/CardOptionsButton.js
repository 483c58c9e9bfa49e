/** Report and Block for a card. Both use its token, because the app does not know the member. */
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Forbidden2 from 'iconsax-react-nativejs/dist/esm/Forbidden2';
import More from 'iconsax-react-nativejs/dist/esm/More';
import { useState } from 'react';
import blockCard from '../../../backend/dating/blockCard.js';
import confirmBlock from '../../helper/confirmBlock.js';
import IconButton from '../IconButton.js';
import OptionsSheet from '../OptionsSheet.js';
import ReportSheet from '../report/ReportSheet.js';

export default function CardOptionsButton({ card }) {
    const [openSheet, setOpenSheet] = useState(null);
    const closeSheet = () => setOpenSheet(null);
    const member = { name: card.name };
    const blockAction = () => blockCard(card.id);

    const options = [
        { icon: Flag, label: 'Report', isDestructive: true, onPress: () => setOpenSheet('report') },
        {
            icon: Forbidden2,
            label: 'Block',
            isDestructive: true,
            onPress: () => confirmBlock(member, blockAction),
        },
    ];

    return (
        <>
            <IconButton
                icon={More}
                label="Card options"
                variant="onPhoto"
                onPress={() => setOpenSheet('options')}
            />
            <OptionsSheet
                isOpen={openSheet === 'options'}
                title="Card options"
                options={options}
                onClose={closeSheet}
            />
            {openSheet === 'report' && (
                <ReportSheet
                    title="Report card"
                    targetType="datingCard"
                    targetId={card.id}
                    member={member}
                    blockAction={blockAction}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
