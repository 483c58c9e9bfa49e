/** Stores each draft under its own key. An item's `files` are names; its `uris` are never stored. */
import { omit } from 'es-toolkit/object';
import {
    getAccountKey,
    listStoredKeys,
    readStoredValue,
    removeStoredValue,
    writeStoredValue,
} from '../device/accountStorage.js';
import localFiles from '../device/localFiles.js';

const getKeyPrefix = (userId) => getAccountKey(userId, 'draft:');

export async function resolveItemUris(item) {
    const uris = await Promise.all(
        Object.entries(item.files).map(async ([role, name]) => [
            role,
            await localFiles.getUri(name),
        ]),
    );
    return { ...item, uris: Object.fromEntries(uris) };
}

export function removeItemFiles(items) {
    return Promise.all(items.flatMap((item) => Object.values(item.files)).map(localFiles.remove));
}

export async function readDrafts(userId) {
    const keys = await listStoredKeys(getKeyPrefix(userId));
    const drafts = (await Promise.all(keys.map(readStoredValue))).filter(Boolean);
    return Promise.all(
        drafts.map(async (draft) => ({
            ...draft,
            items: await Promise.all(draft.items.map(resolveItemUris)),
        })),
    );
}

export function writeDraft(draft) {
    const items = draft.items.map((item) => omit(item, ['uris']));
    return writeStoredValue(getKeyPrefix(draft.userId) + draft.id, { ...draft, items });
}

export async function eraseDraft(draft) {
    await removeStoredValue(getKeyPrefix(draft.userId) + draft.id);
    await removeItemFiles(draft.items);
}
