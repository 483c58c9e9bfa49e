/** Report and Block for a card. Both use its token, because the app does not know the member. */
import blockCard from '../../../backend/dating/blockCard.js';
import OptionsButton from '../OptionsButton.js';
import { createBlockOption, createReportOption } from '../report/safetyOptions.js';

export default function CardOptionsButton({ card }) {
    const member = { name: card.name };
    const blockAction = () => blockCard(card.id);
    const options = [
        createReportOption({
            title: 'Report card',
            targetType: 'datingCard',
            targetId: card.id,
            member,
            blockAction,
        }),
        createBlockOption(member, blockAction),
    ];
    return <OptionsButton label="Card options" variant="onPhoto" options={options} />;
}
