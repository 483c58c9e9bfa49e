/** The one report sheet: a reason, optional details, then an offer to block. */
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import submitReport from '../../../backend/moderation/submitReport.js';
import confirmBlock from '../../helper/confirmBlock.js';
import Sheet from '../Sheet.js';
import ReportDetailsForm from './ReportDetailsForm.js';
import ReportReasons from './ReportReasons.js';
import ReportReceipt from './ReportReceipt.js';

/**
 * Mount it to open it.
 * @param targetType A key of the server's reportTargets.
 * @param member Who is responsible for the target.
 * @param blockAction Replaces blocking by `member.id`, for a target that does not reveal the id.
 */
export default function ReportSheet({ title, targetType, targetId, member, blockAction, onClose }) {
    const [reason, setReason] = useState(null);
    const submission = useMutation({
        mutationFn: (details) => submitReport({ targetType, targetId, reason, details }),
    });

    async function blockAndClose() {
        if (await confirmBlock(member, blockAction)) onClose();
    }

    function renderStep() {
        if (!reason) return <ReportReasons onSelect={setReason} />;
        if (submission.isSuccess) {
            return <ReportReceipt member={member} onBlock={blockAndClose} onDone={onClose} />;
        }
        return (
            <ReportDetailsForm
                targetId={targetId}
                reason={reason}
                submission={submission}
                onChangeReason={() => setReason(null)}
            />
        );
    }

    return (
        <Sheet isOpen title={title} onClose={onClose}>
            {renderStep()}
        </Sheet>
    );
}
