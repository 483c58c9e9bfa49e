/** Profile Setup and Edit Profile. */
import { buildSearchPrefixes } from '../../functions/domain/searchTerms.js';
import { readDocument } from '../support/admin.js';
import { hasMedia, listMediaIds, uploadImage } from '../support/media.js';
import { createMember, createUniqueName, registerAccount } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';

const readProfile = (member) => readDocument(`profiles/${member.id}`);

function createProfile(account, fields) {
    const profile = { handle: createUniqueName(), name: 'Sam', type: 'member', ...fields };
    return account.call('accounts', 'createProfile', profile);
}

function updateProfile(member, fields) {
    const profile = { handle: member.handle, name: member.name, bio: '', homeGymId: null };
    return member.call('accounts', 'updateProfile', { ...profile, ...fields });
}

describe('Profile Setup', () => {
    test('needs no home gym and starts with discovery off', async () => {
        const account = await registerAccount();

        await createProfile(account);

        expect(await readDocument(`users/${account.id}`)).toMatchObject({
            status: 'active',
            discoverable: false,
        });
    });

    test('keeps the address and birth date off the public profile', async () => {
        const member = await createMember({ birthDate: '1991-02-03' });

        const profile = JSON.stringify(await readProfile(member));

        expect(profile).not.toContain('1991-02-03');
        expect(profile).not.toContain(member.email);
    });

    test('refuses a handle that is taken in another case', async () => {
        const { handle } = await createMember({ handle: createUniqueName('iron_cat') });

        await expect(
            createProfile(await registerAccount(), {
                handle: handle.replace('iron_cat', 'Iron_Cat'),
            }),
        ).rejects.toThrow('That handle is taken.');
    });

    test('gives a handle to one of two simultaneous claims', async () => {
        const accounts = await Promise.all([registerAccount(), registerAccount()]);
        const handle = createUniqueName();

        const results = await Promise.allSettled(
            accounts.map((account) => createProfile(account, { handle })),
        );

        const refusals = results.filter(({ status }) => status === 'rejected');
        expect(refusals).toHaveLength(1);
        expect(refusals[0].reason.message).toContain('That handle is taken.');
    });

    test('refuses the moderator type', async () => {
        await expect(createProfile(await registerAccount(), { type: 'moderator' })).rejects.toThrow(
            'Choose member, trainer or gym.',
        );
    });

    test("creates a gym account's gym from a typed position", async () => {
        const account = await registerAccount();
        const gym = { name: 'Ironworks', address: '12 Foundry Lane', lat: '51,5', lng: ' -0.12 ' };

        await createProfile(account, { type: 'gym', name: gym.name, gym });

        expect(await readDocument(`gyms/${account.id}`)).toMatchObject({
            name: 'Ironworks',
            lat: 51.5,
            lng: -0.12,
        });
    });
});

describe('Edit Profile', () => {
    test('saves the fields and their search prefixes', async () => {
        const [member, gym] = await Promise.all([createMember(), createMember({ type: 'gym' })]);
        const fields = {
            handle: createUniqueName(),
            name: 'Élan Ray',
            bio: 'Legs.',
            homeGymId: gym.id,
        };

        await updateProfile(member, fields);

        const profile = await readProfile(member);
        expect(profile).toMatchObject(fields);
        expect(profile.searchPrefixes).toEqual(buildSearchPrefixes(fields.handle, fields.name));
    });

    test('releases the old handle and holds the new one', async () => {
        const [member, other] = await Promise.all([createMember(), createMember()]);
        const newHandle = createUniqueName();
        const checkHandle = (handle) => other.call('accounts', 'checkHandle', { handle });

        await updateProfile(member, { handle: newHandle });

        expect(await checkHandle(member.handle)).toEqual({ isAvailable: true });
        expect(await checkHandle(newHandle)).toEqual({ isAvailable: false });
    });

    test("refuses another member's handle", async () => {
        const [member, other] = await Promise.all([createMember(), createMember()]);

        await expect(updateProfile(member, { handle: other.handle })).rejects.toThrow(
            'That handle is taken.',
        );
    });

    test('refuses a home gym that is not a gym', async () => {
        const member = await createMember();

        await expect(updateProfile(member, { homeGymId: member.id })).rejects.toThrow(
            'That gym is no longer on Liftfolk.',
        );
    });

    test("removes the previous photo's files", async () => {
        const member = await createMember({ hasPhoto: true });
        const photo = await uploadImage(member);

        await updateProfile(member, { photo });

        expect((await listMediaIds(member)).sort()).toEqual([photo.id, photo.thumbnailId].sort());
    });

    test('two simultaneous saves leave exactly the files of the photo that is shown', async () => {
        const member = await createMember({ hasPhoto: true });
        const photos = await Promise.all([uploadImage(member), uploadImage(member)]);

        await Promise.all(photos.map((photo) => updateProfile(member, { photo })));

        const { photo } = await readProfile(member);
        expect((await listMediaIds(member)).sort()).toEqual([photo.id, photo.thumbnailId].sort());
    });

    test('keeps the photo when none is given', async () => {
        const member = await createMember({ hasPhoto: true });

        await updateProfile(member, { name: 'Renamed' });

        expect(await hasMedia((await readProfile(member)).photo.id)).toBe(true);
    });

    test('removes the photo when it is null', async () => {
        const member = await createMember({ hasPhoto: true });

        await updateProfile(member, { photo: null });

        expect((await readProfile(member)).photo).toBeNull();
        expect(await listMediaIds(member)).toEqual([]);
    });

    test('refuses a photo that someone else uploaded', async () => {
        const [member, other] = await Promise.all([createMember(), createMember()]);

        await expect(updateProfile(member, { photo: await uploadImage(other) })).rejects.toThrow(
            "We couldn't find that upload.",
        );
    });

    test('ignores server-only fields', async () => {
        const member = await createMember();

        await updateProfile(member, { type: 'moderator', followerCount: 9000 });

        expect(await readProfile(member)).toMatchObject({ type: 'member', followerCount: 0 });
    });

    test("renames a gym account's gym", async () => {
        const gym = await createMember({ type: 'gym' });

        await updateProfile(gym, { name: 'Foundry Barbell' });

        expect((await readDocument(`gyms/${gym.id}`)).name).toBe('Foundry Barbell');
    });

    test('shows the new name and photo on old posts and comments', async () => {
        const member = await createMember();
        const post = await publishPost(member);
        await addComment(member, post, 'Felt light.');
        const changes = { name: 'Renamed', photo: await uploadImage(member) };

        await updateProfile(member, changes);

        const posts = await member.call('posts', 'getPosts', { postIds: [post.id] });
        const comments = await member.call('comments', 'listComments', { postId: post.id });
        expect(posts.items[0].author).toMatchObject(changes);
        expect(comments.items[0].author).toMatchObject(changes);
    });
});
