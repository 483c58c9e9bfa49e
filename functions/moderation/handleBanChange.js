/** Trigger: takes a member out of other members' counts when they are banned, and back on undo. */
import syncBanFlags from './syncBanFlags.js';

const isBanned = (profile) => profile?.status === 'banned';

export default async function handleBanChange({ id, before, after }) {
    // The purge deletes a deleted member's documents, flagged or not.
    if (after?.status === 'deleted') return;
    if (isBanned(before) !== isBanned(after)) await syncBanFlags(id);
}
