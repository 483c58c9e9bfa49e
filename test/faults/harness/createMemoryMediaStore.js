/** A server MediaStore in memory. A test replaces a method to make it fail. */
import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

export default function createMemoryMediaStore() {
    const files = new Map();

    function addFile(id, bytes, metadata) {
        files.set(id, { bytes, metadata: { ...metadata, byteLength: bytes.length } });
        return { id };
    }

    return {
        addFile,
        listIds: () => [...files.keys()],

        getMetadata: async (id) => files.get(id)?.metadata ?? null,
        getUrl: (id) => `memory:${id}`,
        download: (id, filePath) => writeFile(filePath, files.get(id).bytes),
        upload: async (filePath, metadata) =>
            addFile(randomUUID(), await readFile(filePath), metadata),
        remove: async (id) => void files.delete(id),
        listByOwner: async (ownerId) =>
            [...files.keys()].filter((id) => files.get(id).metadata.ownerId === ownerId),
    };
}
