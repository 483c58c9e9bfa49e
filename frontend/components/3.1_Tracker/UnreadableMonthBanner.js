/** Reports a month whose stored entries cannot be read, and offers to reset it. */
import dayjs from 'dayjs';
import resetMonth from '../../../backend/health/resetMonth.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useHealthAction from '../../hooks/health/useHealthAction.js';
import Banner from '../Banner.js';

export default function UnreadableMonthBanner({ month }) {
    const { mutate } = useHealthAction(resetMonth);
    const monthName = dayjs(`${month}-01`).format('MMMM YYYY');

    function confirmReset() {
        runConfirmedAction({
            title: `Reset ${monthName}?`,
            message:
                'What is stored for that month is erased, so that you can add entries to it again.',
            confirmLabel: 'Reset month',
            action: () => mutate(month),
        });
    }

    return (
        <Banner
            variant="warning"
            message={`${monthName} can’t be read. Your other months are safe.`}
            actionLabel="Reset"
            onAction={confirmReset}
        />
    );
}
