/** Trigger: approves the waiting requests of an account that went public. */
import runForEachDocument from '../runtime/runForEachDocument.js';
import activateFollowIfPublic from './activateFollowIfPublic.js';
import queryFollowRequests from './queryFollowRequests.js';

export default async function approveWaitingRequests({ id, before, after }, { now }) {
    if (!before?.isPrivate || after?.isPrivate !== false) return;

    await runForEachDocument(queryFollowRequests(id).select(), ({ ref }) =>
        activateFollowIfPublic(ref, id, { approvedAt: new Date(now) }),
    );
}
