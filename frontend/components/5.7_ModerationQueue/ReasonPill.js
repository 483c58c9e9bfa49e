/** A report's reason, on a grey card. An urgent one is red and has an icon. */
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import { isUrgentReason } from '../../../functions/domain/moderation.js';
import { REPORT_REASON_LABELS } from '../../../functions/domain/reportSchemas.js';
import Tag from '../Tag.js';

export default function ReasonPill({ reason }) {
    const label = REPORT_REASON_LABELS[reason];
    if (isUrgentReason(reason)) return <Tag label={label} icon={Danger} variant="danger" />;
    return <Tag label={label} variant="onCard" />;
}
