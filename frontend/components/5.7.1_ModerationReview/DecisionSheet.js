/** Confirms a removal or a ban, with the reason that the member will be given. */
import { useState } from 'react';
import { REPORT_REASON_LABELS } from '../../../functions/domain/reportSchemas.js';
import { formatHandle, getRemovedNoun } from '../../helper/moderationText.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import ChipRow from '../ChipRow.js';
import Sheet from '../Sheet.js';

const REASON_OPTIONS = Object.entries(REPORT_REASON_LABELS).map(([value, label]) => ({
    value,
    label,
}));

function describeEffect(action, { member, targetType }) {
    const handle = formatHandle(member);
    if (action === 'ban') return `${handle} will be locked out, hidden and given this reason.`;
    if (targetType === 'message')
        return "It will show as unsent. To protect the reporter, the sender won't be told why.";
    return `It will be hidden, and ${handle} will be given this reason.`;
}

/** Mount it to open it. */
export default function DecisionSheet({ action, openCase, isPending, onSubmit, onClose }) {
    const [reason, setReason] = useState(openCase.reasons[0]);
    const label =
        action === 'ban' ? 'Ban account' : `Remove ${getRemovedNoun(openCase.targetType)}`;
    return (
        <Sheet isOpen title={`${label}?`} onClose={onClose}>
            <AppText variant="secondary">{describeEffect(action, openCase)}</AppText>
            <ChipRow
                isWrapped
                label="Reason"
                options={REASON_OPTIONS}
                value={reason}
                onChange={setReason}
            />
            <Button
                label={label}
                variant="danger"
                size="large"
                isLoading={isPending}
                onPress={() => onSubmit({ action, reason })}
            />
        </Sheet>
    );
}
