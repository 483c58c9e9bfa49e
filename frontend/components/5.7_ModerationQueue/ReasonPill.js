/** A report's reason. */
import { isUrgentReason } from '../../../functions/domain/moderation.js';
import { REPORT_REASON_LABELS } from '../../../functions/domain/reportSchemas.js';
import StatusPill from './StatusPill.js';

export default function ReasonPill({ reason }) {
    return <StatusPill label={REPORT_REASON_LABELS[reason]} isUrgent={isUrgentReason(reason)} />;
}
