/** Outbox operations on folders and saves. */
import { joinIds } from '../../functions/domain/records.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
import setRecord from '../firebase/setRecord.js';
import updateRecord from '../firebase/updateRecord.js';
import cacheSavedWrite from './cacheSavedWrite.js';

const getFolderPath = ({ id }) => `saveFolders/${id}`;

function commitSave(entry) {
    const { id: postId, userId } = entry;
    const { folderId } = entry.payload;
    const path = `savedItems/${joinIds(postId, userId)}`;
    if (!folderId) return deleteRecord(path, entry);
    return setRecord(path, { userId, postId, folderId }, { entry });
}

function createOperation({ commit, ...messages }) {
    async function send(write) {
        await commit(write);
        await cacheSavedWrite(write);
    }
    return { send, ...messages };
}

export default {
    createFolder: createOperation({
        commit: (entry) =>
            createRecord(getFolderPath(entry), { userId: entry.userId, ...entry.payload }, entry),
        failureTitle: "Your folder wasn't created.",
    }),
    renameFolder: createOperation({
        commit: (entry) => updateRecord(getFolderPath(entry), entry.payload, entry),
        failureTitle: "Your folder wasn't renamed.",
        refusalMessage: 'The folder no longer exists.',
    }),
    deleteFolder: createOperation({
        commit: (entry) => deleteRecord(getFolderPath(entry)),
        failureTitle: "Your folder wasn't deleted.",
    }),
    savePost: createOperation({
        commit: commitSave,
        failureTitle: "Your saved posts weren't updated.",
        refusalMessage: 'The post or its folder is unavailable.',
    }),
};
