import { adminDb } from '../support/admin.js';
import { createClient } from '../support/clients.js';
import { encryptCursor } from '../support/cursors.js';
import { hasMedia, uploadImage } from '../support/media.js';
import { createAccount, createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';

describe('every action', () => {
    test('refuses a signed-out caller', async () => {
        await expect(createClient().call('feed', 'listHomePosts')).rejects.toThrow('Sign in');
    });

    test('refuses an Auth account that has not passed the age check', async () => {
        const account = await createAccount();
        await expect(account.call('feed', 'listHomePosts')).rejects.toThrow('Finish signing up');
    });

    test('refuses a banned member whose token is still valid', async () => {
        const member = await createMember();
        await adminDb.doc(`users/${member.id}`).update({ status: 'banned' });
        await expect(member.call('feed', 'listHomePosts')).rejects.toThrow('banned');
    });

    test('refuses input that fails its schema', async () => {
        const member = await createMember();
        await expect(member.call('posts', 'getPosts', { postIds: ['a/b'] })).rejects.toMatchObject({
            code: 'functions/invalid-argument',
        });
    });
});

describe('a list action', () => {
    const position = { value: 1, id: 'post' };
    const listHome = (member, cursor) => member.call('feed', 'listHomePosts', { cursor });

    test('refuses a cursor that the caller wrote', async () => {
        await expect(listHome(await createMember(), position)).rejects.toThrow('out of date');
    });

    test("refuses another member's cursor", async () => {
        const [ana, ben] = await Promise.all([createMember(), createMember()]);
        const cursor = await encryptCursor(ana, position);
        await expect(listHome(ben, cursor)).rejects.toThrow('out of date');
    });
});

describe('discardUploads', () => {
    let member;
    beforeAll(async () => {
        member = await createMember();
    });

    test("removes the caller's unused upload", async () => {
        const { id } = await uploadImage(member);
        await member.call('media', 'discardUploads', { mediaIds: [id] });
        expect(await hasMedia(id)).toBe(false);
    });

    test('keeps a file that a post uses', async () => {
        const [{ id }] = (await publishPost(member)).media;
        await member.call('media', 'discardUploads', { mediaIds: [id] });
        expect(await hasMedia(id)).toBe(true);
    });

    test("keeps another member's upload", async () => {
        const { id } = await uploadImage(await createMember());
        await member.call('media', 'discardUploads', { mediaIds: [id] });
        expect(await hasMedia(id)).toBe(true);
    });
});
