/**
 * The contract of the app's MediaStore. The adapter under test supplies:
 * createStore() -> a store signed in as a new member, createFile(text) -> a local URI, and
 * readUrl(url) -> the stored text, or null when there is no such file.
 */
import { randomUUID } from 'node:crypto';
import { idSchema } from '../../functions/domain/commonSchemas.js';

export default function testAppMediaStore({ createStore, createFile, readUrl }) {
    let store;
    beforeAll(async () => {
        store = await createStore();
    });

    const uploadImage = (options) => store.upload(createFile('content'), 'image', options);

    test.each(['image', 'video', 'audio'])(
        'an uploaded %s is readable at its URL',
        async (kind) => {
            const { url } = await store.upload(createFile(`${kind} content`), kind);
            expect(await readUrl(url)).toBe(`${kind} content`);
        },
    );

    test('getUrl returns the URL synchronously from the id', async () => {
        const { id, url } = await uploadImage();
        expect(store.getUrl(id)).toBe(url);
    });

    test('an id passes the id schema', async () => {
        const { id } = await uploadImage();
        expect(idSchema.parse(id)).toBe(id);
    });

    test('uploading one file twice gives two ids', async () => {
        const localUri = createFile('content');
        const first = await store.upload(localUri, 'image');
        const second = await store.upload(localUri, 'image');
        expect(first.id).not.toBe(second.id);
    });

    test('an upload that repeats an idempotency key resolves with the first file', async () => {
        const options = { idempotencyKey: randomUUID() };
        const first = await uploadImage(options);
        expect(await uploadImage(options)).toEqual(first);
    });

    test('a repeated idempotency key does not replace the content', async () => {
        const options = { idempotencyKey: randomUUID() };
        const { url } = await uploadImage(options);
        await store.upload(createFile('other content'), 'image', options);
        expect(await readUrl(url)).toBe('content');
    });

    test('two members who use one idempotency key get two files', async () => {
        const options = { idempotencyKey: randomUUID() };
        const first = await uploadImage(options);
        const otherStore = await createStore();
        const second = await otherStore.upload(createFile('content'), 'image', options);
        expect(second.id).not.toBe(first.id);
    });

    test('the idempotency key of a removed file stores the file again', async () => {
        const options = { idempotencyKey: randomUUID() };
        await store.remove((await uploadImage(options)).id);
        expect(await readUrl((await uploadImage(options)).url)).toBe('content');
    });

    test('progress ends at 1', async () => {
        const fractions = [];
        await uploadImage({ onProgress: (fraction) => fractions.push(fraction) });
        expect(fractions.at(-1)).toBe(1);
    });

    test('an aborted upload rejects', async () => {
        const controller = new AbortController();
        controller.abort();
        await expect(uploadImage({ signal: controller.signal })).rejects.toMatchObject({
            message: expect.stringMatching(/abort/i),
        });
    });

    test('remove deletes the file', async () => {
        const { id, url } = await uploadImage();
        await store.remove(id);
        expect(await readUrl(url)).toBeNull();
    });

    test('remove is idempotent', async () => {
        const { id } = await uploadImage();
        await store.remove(id);
        await expect(store.remove(id)).resolves.toBeUndefined();
    });

    test('another member cannot remove the file', async () => {
        const { id, url } = await uploadImage();
        const otherStore = await createStore();
        await expect(otherStore.remove(id)).rejects.toThrow();
        expect(await readUrl(url)).toBe('content');
    });
}
