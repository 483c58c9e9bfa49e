/** Stores media on disk: each file under its id, with its metadata in `<id>.json`. */
import { hash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const METADATA_EXTENSION = '.json';
const ID_LENGTH = 32;

export default async function openMediaDirectory(directory) {
    const getFilePath = (id) => path.join(directory, id);
    const getMetadataPath = (id) => getFilePath(id) + METADATA_EXTENSION;
    const metadataById = new Map();

    await mkdir(directory, { recursive: true });
    for (const { name: id, ext } of (await readdir(directory)).map(path.parse)) {
        if (ext === METADATA_EXTENSION) {
            metadataById.set(id, JSON.parse(await readFile(getMetadataPath(id), 'utf8')));
        }
    }

    return {
        directory,
        getMetadata: (id) => metadataById.get(id) ?? null,
        listByOwner: (ownerId) =>
            [...metadataById.keys()].filter((id) => metadataById.get(id).ownerId === ownerId),
        async add(bytes, { ownerId, kind, contentType, idempotencyKey = randomUUID() }) {
            const id = hash('sha256', `${ownerId}:${idempotencyKey}`).slice(0, ID_LENGTH);
            if (metadataById.has(id)) return id;

            const metadata = { ownerId, kind, contentType, byteLength: bytes.length };
            await writeFile(getFilePath(id), bytes);
            await writeFile(getMetadataPath(id), JSON.stringify(metadata));
            metadataById.set(id, metadata);
            return id;
        },
        async remove(id) {
            if (metadataById.delete(id)) {
                await rm(getMetadataPath(id));
                await rm(getFilePath(id));
            }
        },
    };
}
