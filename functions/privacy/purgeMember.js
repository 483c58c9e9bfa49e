/** Erases a member from Auth, Firestore and the media store. A rerun continues with what is left. */
import deleteAuthUser from '../auth/deleteAuthUser.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import runForEach from '../runtime/runForEach.js';
import { MEMBER_DOCUMENTS, queryMemberDocuments } from './memberDocuments.js';

async function removeUnattachedUploads(userId, { services: { mediaStore } }) {
    await runForEach(await mediaStore.listByOwner(userId), (id) => mediaStore.remove(id));
}

export default async function purgeMember(userId, context) {
    await deleteAuthUser(userId);
    for (const { purge = deleteByQuery, ...row } of MEMBER_DOCUMENTS) {
        await purge(queryMemberDocuments(row, userId), userId, context);
    }
    await removeUnattachedUploads(userId, context);
}
