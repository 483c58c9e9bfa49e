/** Why Saved may differ from the server: no connection, or the oldest change that failed. */
import operations from '../../../backend/saved/operations.js';
import { SAVED_LANE } from '../../../backend/saved/savedWrites.js';
import useOutboxEntries from '../../hooks/useOutboxEntries.js';
import OutboxRow from '../1_Home/OutboxRow.js';
import OfflineBanner from '../OfflineBanner.js';

export default function SavedSyncStatus() {
    const [failed] = useOutboxEntries(
        ({ lane, state }) => lane === SAVED_LANE && state === 'failed',
    );
    return (
        <>
            <OfflineBanner message="You're offline. Changes will sync later." />
            {failed && <OutboxRow entry={failed} title={operations[failed.type].failureTitle} />}
        </>
    );
}
