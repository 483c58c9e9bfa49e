/** The contract of the server's MediaStore. */
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const CONTENT = 'content';
const FILE_TYPE = { kind: 'video', contentType: 'video/mp4' };

export default function testServerMediaStore(store) {
    let directory;
    beforeAll(async () => {
        directory = await mkdtemp(path.join(tmpdir(), 'media-contract-'));
        await writeFile(path.join(directory, 'input'), CONTENT);
    });
    afterAll(() => rm(directory, { recursive: true }));

    async function uploadFile(ownerId = randomUUID()) {
        const { id } = await store.upload(path.join(directory, 'input'), { ownerId, ...FILE_TYPE });
        return id;
    }

    test('getMetadata returns the owner, type and size', async () => {
        const id = await uploadFile('owner');
        const expected = { ownerId: 'owner', ...FILE_TYPE, byteLength: CONTENT.length };
        expect(await store.getMetadata(id)).toEqual(expected);
    });

    test('getMetadata returns null for an unknown id', async () => {
        expect(await store.getMetadata(randomUUID())).toBeNull();
    });

    test('download writes the uploaded bytes', async () => {
        const outputPath = path.join(directory, 'output');
        await store.download(await uploadFile(), outputPath);
        expect(await readFile(outputPath, 'utf8')).toBe(CONTENT);
    });

    test('download rejects for an unknown id', async () => {
        await expect(
            store.download(randomUUID(), path.join(directory, 'output')),
        ).rejects.toThrow();
    });

    test('the file is readable at its URL', async () => {
        const response = await fetch(store.getUrl(await uploadFile()));
        expect(await response.text()).toBe(CONTENT);
    });

    test("listByOwner returns only that owner's files", async () => {
        const ownerId = randomUUID();
        const [id] = await Promise.all([uploadFile(ownerId), uploadFile()]);
        expect(await store.listByOwner(ownerId)).toEqual([id]);
    });

    test('remove deletes the file', async () => {
        const id = await uploadFile();
        await store.remove(id);
        expect(await store.getMetadata(id)).toBeNull();
    });

    test('remove resolves for an unknown id', async () => {
        await expect(store.remove(randomUUID())).resolves.toBeUndefined();
    });
}
