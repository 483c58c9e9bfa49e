/** Returns a page of the caller's folders, newest first, each with its count and cover. */
import * as z from 'zod';
import { cursorSchema } from '../domain/commonSchemas.js';
import { db } from '../runtime/firebase.js';
import loadPage from '../runtime/loadPage.js';
import loadFolderCovers from './loadFolderCovers.js';
import querySavedItems from './querySavedItems.js';

const PAGE_SIZE = 40;

const schema = z.object({ cursor: cursorSchema });

async function countSaves(folder) {
    return (await querySavedItems(folder).count().get()).data().count;
}

async function listFolders({ cursor }, context) {
    const query = db.collection('saveFolders').where('userId', '==', context.viewer.id);
    const page = await loadPage(query, { orderBy: 'createdAt', cursor, pageSize: PAGE_SIZE });
    const [postCounts, covers] = await Promise.all([
        Promise.all(page.records.map(countSaves)),
        loadFolderCovers(page.records, context),
    ]);
    const items = page.records.map(({ id, name }, index) => ({
        id,
        name,
        postCount: postCounts[index],
        cover: covers.get(id) ?? null,
    }));
    return { items, nextCursor: page.nextCursor };
}

export default { schema, handler: listFolders };
