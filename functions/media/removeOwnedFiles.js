/** Removes every file that the media store holds for `ownerId`, attached or not. */
import runForEach from '../runtime/runForEach.js';

export default async function removeOwnedFiles(ownerId, { services: { mediaStore } }) {
    await runForEach(await mediaStore.listByOwner(ownerId), (id) => mediaStore.remove(id));
}
