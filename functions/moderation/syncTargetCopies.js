/** Rebuilds the copies of a removed or restored target that no trigger keeps current. */
import refreshInbox from '../chat/inbox/refreshInbox.js';
import updateDatingProfile from '../dating/updateDatingProfile.js';
import syncPosition from '../location/syncPosition.js';
import loadRecord from '../runtime/loadRecord.js';
import syncBanFlags from './syncBanFlags.js';

export default async function syncTargetCopies(decision, context) {
    const { action, targetType, targetId, targetUserId } = decision;
    if (action !== 'remove') return;
    // A restored comment has the ban flag that it had when it was removed.
    if (targetType === 'comment' && (await loadRecord('comments', targetId))) {
        await syncBanFlags(targetUserId);
    }
    if (targetType === 'datingCard') {
        await updateDatingProfile(targetId);
        await syncPosition(targetId);
    }
    if (targetType === 'message') {
        const message = await loadRecord('messages', targetId);
        if (message) await refreshInbox({ conversationId: message.conversationId }, context);
    }
}
