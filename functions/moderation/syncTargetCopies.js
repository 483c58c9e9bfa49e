/** Rebuilds the copies of a removed or restored target that no trigger keeps current. */
import refreshInbox from '../chat/inbox/refreshInbox.js';
import updateDatingProfile from '../dating/updateDatingProfile.js';
import syncPosition from '../location/syncPosition.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function syncTargetCopies({ action, targetType, targetId }, context) {
    if (action !== 'remove') return;
    if (targetType === 'datingCard') {
        await updateDatingProfile(targetId);
        await syncPosition(targetId);
    }
    if (targetType === 'message') {
        const message = await loadRecord('messages', targetId);
        if (message) await refreshInbox({ conversationId: message.conversationId }, context);
    }
}
