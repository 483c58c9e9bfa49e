import { deleteDoc, doc } from 'firebase/firestore';
import { readDocument, waitForDeletion } from '../support/admin.js';
import { hasMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';

let author;
let friend;
let stranger;
let post;

const editCaption = (member, caption) =>
    member.call('posts', 'editCaption', { postId: post.id, caption });
const readPost = () => readDocument(`posts/${post.id}`);

beforeAll(async () => {
    [author, friend, stranger] = await Promise.all([
        createMember(),
        createMember(),
        createMember(),
    ]);
});

beforeEach(async () => {
    post = await publishPost(author, {
        caption: 'Leg day',
        taggedUserIds: [friend.id, stranger.id],
    });
});

test('the author edits a caption', async () => {
    await editCaption(author, '  Leg day, week 2 ');
    expect((await readPost()).caption).toBe('Leg day, week 2');
});

test('another member cannot edit a caption', async () => {
    await expect(editCaption(friend, 'Mine now')).rejects.toThrow('This post is unavailable.');
});

test('a caption of 2,201 characters is refused', async () => {
    await expect(editCaption(author, 'a'.repeat(2201))).rejects.toThrow(
        'Use at most 2,200 characters.',
    );
});

test('a member removes only their own tag', async () => {
    await friend.call('posts', 'removeOwnTag', { postId: post.id });
    expect((await readPost()).taggedUserIds).toEqual([stranger.id]);
});

test('deleting a post deletes its files', async () => {
    const fileIds = [post.media[0].id, post.media[0].thumbnailId];
    await deleteDoc(doc(author.db, `posts/${post.id}`));
    await Promise.all(fileIds.map((id) => waitForDeletion(`media/${id}`)));
    expect(await Promise.all(fileIds.map(hasMedia))).toEqual([false, false]);
});

test("a post's author removes another member's comment", async () => {
    const commentId = await addComment(friend, post, 'Half reps.');
    await author.call('comments', 'removeComment', { commentId });
    expect(await readDocument(`comments/${commentId}`)).toBeUndefined();
});

test('a third member cannot remove a comment', async () => {
    const commentId = await addComment(friend, post, 'Half reps.');
    await expect(stranger.call('comments', 'removeComment', { commentId })).rejects.toThrow(
        "Only the post's author",
    );
});
