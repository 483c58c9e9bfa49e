/** Outbox operations on folders and saves. */
import { joinIds } from '../../functions/domain/records.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
import setRecord from '../firebase/setRecord.js';
import updateRecord from '../firebase/updateRecord.js';
import cacheSavedWrite from './cacheSavedWrite.js';

function commitSave({ id: postId, userId, payload: { folderId } }) {
    const path = `savedItems/${joinIds(postId, userId)}`;
    if (!folderId) return deleteRecord(path);
    return setRecord(path, { userId, postId, folderId });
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
        commit: ({ id, userId, payload }) =>
            createRecord(`saveFolders/${id}`, { userId, ...payload }),
        failureTitle: "Your folder wasn't created.",
    }),
    renameFolder: createOperation({
        commit: ({ id, payload }) => updateRecord(`saveFolders/${id}`, payload),
        failureTitle: "Your folder wasn't renamed.",
        refusalMessage: 'The folder no longer exists.',
    }),
    deleteFolder: createOperation({
        commit: ({ id }) => deleteRecord(`saveFolders/${id}`),
        failureTitle: "Your folder wasn't deleted.",
    }),
    savePost: createOperation({
        commit: commitSave,
        failureTitle: "Your saved posts weren't updated.",
        refusalMessage: 'The post or its folder is unavailable.',
    }),
};
