/** Admin SDK access to the emulators, for checking what the server stored. */
import { adminDb } from '../../dev/stack/admin.js';
import waitUntil from './waitUntil.js';

export { adminAuth, adminDb } from '../../dev/stack/admin.js';

/** Resolves with the document's data, or undefined when it does not exist. */
export async function readDocument(path) {
    return (await adminDb.doc(path).get()).data();
}

/** Resolves with the document's data once it exists and satisfies `predicate`. */
export function waitForDocument(path, predicate = () => true) {
    return waitUntil(
        async () => {
            const data = await readDocument(path);
            return data !== undefined && predicate(data) && data;
        },
        { description: `${path} satisfies ${predicate}` },
    );
}

export async function waitForDeletion(path) {
    await waitUntil(async () => (await readDocument(path)) === undefined, {
        description: `${path} is deleted`,
    });
}
