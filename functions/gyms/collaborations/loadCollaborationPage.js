/** Reads a page of the collaborations with `status` whose `partyField` is `userId`, newest first. */
import { db } from '../../runtime/firebase.js';
import loadPage from '../../runtime/loadPage.js';

const PAGE_SIZE = 30;

export default function loadCollaborationPage({ partyField, userId, status, cursor }) {
    const query = db
        .collection('collaborations')
        .where(partyField, '==', userId)
        .where('status', '==', status);
    return loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
}
