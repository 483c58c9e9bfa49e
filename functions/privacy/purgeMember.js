/** Erases a member from Auth, Firestore and the media store. A rerun continues with what is left. */
import { chunk } from 'es-toolkit';
import deleteAuthUser from '../auth/deleteAuthUser.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { MEMBER_DOCUMENTS, queryMemberDocuments } from './memberDocuments.js';

const MAX_CONCURRENT_REMOVALS = 50;

async function removeUnattachedUploads(userId, { services: { mediaStore } }) {
    for (const ids of chunk(await mediaStore.listByOwner(userId), MAX_CONCURRENT_REMOVALS)) {
        await Promise.all(ids.map((id) => mediaStore.remove(id)));
    }
}

export default async function purgeMember(userId, context) {
    await deleteAuthUser(userId);
    for (const { purge = deleteByQuery, ...row } of MEMBER_DOCUMENTS) {
        await purge(queryMemberDocuments(row, userId), userId, context);
    }
    await removeUnattachedUploads(userId, context);
}
