/** Erases a member from Auth, Firestore and the media store. A rerun continues with what is left. */
import deleteAuthUser from '../auth/deleteAuthUser.js';
import removeOwnedFiles from '../media/removeOwnedFiles.js';
import deleteByQuery from '../runtime/deleteByQuery.js';
import { MEMBER_DOCUMENTS, queryMemberDocuments } from './memberDocuments.js';

export default async function purgeMember(userId, context) {
    await deleteAuthUser(userId);
    for (const { purge = deleteByQuery, ...row } of MEMBER_DOCUMENTS) {
        await purge(queryMemberDocuments(row, userId), userId, context);
    }
    await removeOwnedFiles(userId, context);
}
