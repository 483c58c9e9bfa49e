/**
 * Flags a banned member's likes, comments and follows, and clears the flags once the ban is undone.
 * Each write fires its collection's trigger, whose recount leaves flagged documents out.
 */
import { FieldValue } from 'firebase-admin/firestore';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';
import runForEach from '../runtime/runForEach.js';
import runForEachDocument from '../runtime/runForEachDocument.js';
import { ignoreMissingDocument } from '../runtime/writeConflicts.js';

const COUNTED_DOCUMENTS = [
    { collection: 'likes', memberField: 'userId', banFlag: 'isUserBanned' },
    { collection: 'comments', memberField: 'userId', banFlag: 'isUserBanned' },
    { collection: 'follows', memberField: 'followerId', banFlag: 'isFollowerBanned' },
    { collection: 'follows', memberField: 'targetId', banFlag: 'isTargetBanned' },
];

async function loadIsBanned(userId) {
    return (await loadRecord('profiles', userId))?.status === 'banned';
}

function writeFlags({ collection, memberField, banFlag }, userId, isBanned) {
    const query = db.collection(collection).where(memberField, '==', userId).select(banFlag);
    const fields = { [banFlag]: isBanned ? true : FieldValue.delete() };
    return runForEachDocument(query, async (snapshot) => {
        if (Boolean(snapshot.get(banFlag)) === isBanned) return;
        await snapshot.ref.update(fields).catch(ignoreMissingDocument);
    });
}

export default async function syncBanFlags(userId) {
    const isBanned = await loadIsBanned(userId);
    await runForEach(COUNTED_DOCUMENTS, (documents) => writeFlags(documents, userId, isBanned));
    // These writes may have landed after those of a later ban or undo.
    if ((await loadIsBanned(userId)) !== isBanned) await syncBanFlags(userId);
}
