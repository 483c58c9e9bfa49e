/** The viewer's follow of `member` (none, requested or active), including a queued change. */
import useOutboxEntries from './useOutboxEntries.js';

export default function useFollowStatus(member) {
    const queuedFollow = useOutboxEntries(
        ({ type, id, state }) => type === 'follow' && id === member.id && state !== 'failed',
    ).at(-1);
    const { followStatus = 'none' } = queuedFollow?.payload ?? member;
    // The server approves a request to a public account a moment after it arrives.
    return followStatus === 'requested' && !member.isPrivate ? 'active' : followStatus;
}
