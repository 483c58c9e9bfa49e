import { randomUUID } from 'node:crypto';
import createRecord from '../../backend/firebase/createRecord.js';
import deleteRecord from '../../backend/firebase/deleteRecord.js';
import { registerServices } from '../../backend/services/registry.js';
import { joinIds } from '../../functions/domain/records.js';
import { adminDb, readDocument } from '../support/admin.js';
import buildOutboxEntry from '../support/buildOutboxEntry.js';
import { createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';

let member;
let like;
let likePath;
let entry;

const sendLike = (sequence) => createRecord(likePath, like, { ...entry, sequence });
const sendUnlike = (sequence) => deleteRecord(likePath, { ...entry, sequence });

beforeAll(async () => {
    member = await createMember();
    const post = await publishPost(member);
    like = { postId: post.id, userId: member.id };
    likePath = `likes/${joinIds(post.id, member.id)}`;
    registerServices({ firebase: member });
});

beforeEach(async () => {
    entry = buildOutboxEntry(member);
    await adminDb.doc(likePath).delete();
});

test('a like that arrives after its unlike has no effect', async () => {
    await sendUnlike(2);
    await sendLike(1);
    expect(await readDocument(likePath)).toBeUndefined();
});

test('an unlike that arrives after the post was liked again has no effect', async () => {
    await sendLike(1);
    await sendLike(3);
    await sendUnlike(2);
    expect(await readDocument(likePath)).toMatchObject(like);
});

test('a retry does not recreate a comment that was deleted meanwhile', async () => {
    const path = `comments/${randomUUID()}`;
    const sendComment = () => createRecord(path, { ...like, text: 'Strong' }, entry);
    await sendComment();
    await adminDb.doc(path).delete();

    await sendComment();

    expect(await readDocument(path)).toBeUndefined();
});

test('a write that the rules refuse is still an error', async () => {
    const path = `likes/${joinIds('missing', member.id)}`;
    await expect(createRecord(path, { ...like, postId: 'missing' }, entry)).rejects.toMatchObject({
        code: 'permission-denied',
    });
});
