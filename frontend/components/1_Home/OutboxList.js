/** The posts that are waiting to be published, and other writes that failed. */
import operations from '../../../backend/outbox/operations.js';
import useOutboxEntries from '../../hooks/useOutboxEntries.js';
import OutboxRow from './OutboxRow.js';

const POST_TITLES = {
    photo: 'Your post',
    reel: 'Your reel',
    story: 'Your story',
    transformation: 'Your transformation',
};

function getTitle({ type, state, payload }) {
    if (type === 'post') return POST_TITLES[payload.type];
    return state === 'failed' ? operations[type].failureTitle : null;
}

export default function OutboxList() {
    const entries = useOutboxEntries(getTitle);
    return entries.map((entry) => (
        <OutboxRow key={entry.sequence} entry={entry} title={getTitle(entry)} />
    ));
}
