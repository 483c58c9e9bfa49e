import { deleteDoc, doc, getDoc } from 'firebase/firestore';
import { checkAccess, FULL_ACCESS, NO_ACCESS } from '../support/accounts.js';
import { readDocument, waitForDocument } from '../support/admin.js';
import {
    createFriendsChat,
    getInboxEntryPath,
    sendPhoto,
    sendText,
    waitForUnreadCount,
} from '../support/chat.js';
import { createDealtPair, listCards } from '../support/dating.js';
import { hasMedia } from '../support/media.js';
import { createMember, makeFriends } from '../support/members.js';
import { banMember, decideCase, reportTarget, undoDecision } from '../support/moderation.js';
import { addComment, likePost, publishPost } from '../support/posts.js';
import { listIds } from '../support/social.js';
import waitUntil from '../support/waitUntil.js';

let moderator;
let reporter;

async function removeTarget(targetType, targetId, member = reporter) {
    return decideCase(moderator, await reportTarget(member, targetType, targetId), 'remove');
}

const listVisiblePostIds = (post) => listIds(reporter, 'posts', 'getPosts', { postIds: [post.id] });

beforeAll(async () => {
    [moderator, reporter] = await Promise.all([
        createMember({ type: 'moderator' }),
        createMember(),
    ]);
});

describe('removing a post', () => {
    let author;
    let post;
    let decisionId;

    beforeAll(async () => {
        author = await createMember();
    });

    beforeEach(async () => {
        post = await publishPost(author);
        decisionId = await removeTarget('post', post.id);
    });

    test('hides it', async () => {
        expect(await listVisiblePostIds(post)).toEqual([]);
    });

    test('tells its author the reason and nothing about the reporter', async () => {
        const user = await getDoc(doc(author.db, `users/${author.id}`));
        expect(user.get('removalNotice')).toEqual({
            targetType: 'post',
            reason: 'spam',
            decisionId,
        });
    });

    test('can be undone', async () => {
        await undoDecision(moderator, decisionId);
        expect(await listVisiblePostIds(post)).toEqual([post.id]);
    });

    test('is not undone once its author has deleted it', async () => {
        await deleteDoc(doc(author.db, `posts/${post.id}`));
        expect(await undoDecision(moderator, decisionId)).toEqual({ isRestored: false });
    });
});

describe('removing a comment', () => {
    let post;
    let commentId;
    let decisionId;

    const listCommentIds = () => listIds(reporter, 'comments', 'listComments', { postId: post.id });

    beforeEach(async () => {
        post = await publishPost(reporter);
        commentId = await addComment(await createMember(), post, 'DM me for pills');
        decisionId = await removeTarget('comment', commentId);
    });

    test('hides it', async () => {
        expect(await listCommentIds()).toEqual([]);
    });

    test('can be undone', async () => {
        await undoDecision(moderator, decisionId);
        expect(await listCommentIds()).toEqual([commentId]);
    });
});

describe('removing a message', () => {
    let chat;

    beforeEach(async () => {
        chat = await createFriendsChat();
    });

    test("erases it from the recipient's Inbox preview", async () => {
        const { ana, ben, conversationId } = chat;
        await removeTarget('message', await sendText(ben, conversationId, 'Send money'), ana);
        const { lastMessage } = await readDocument(getInboxEntryPath(ana, conversationId));
        expect(lastMessage.body).toBe('');
    });

    test('gives its sender no notice, which would identify the reporter', async () => {
        const { ana, ben, conversationId } = chat;
        await removeTarget('message', await sendText(ben, conversationId, 'Send money'), ana);
        expect(await readDocument(`users/${ben.id}`)).not.toHaveProperty('removalNotice');
    });

    test('can be undone with its photo', async () => {
        const { ana, ben, conversationId } = chat;
        const { messageId } = await sendPhoto(ben, conversationId);
        const decisionId = await removeTarget('message', messageId, ana);
        // The next message's trigger starts after the removal's, which deletes unused files.
        await sendText(ben, conversationId, 'Hello?');
        await waitForUnreadCount(ana, conversationId, 1);
        await undoDecision(moderator, decisionId);
        const { media } = await readDocument(`messages/${messageId}`);
        expect(await hasMedia(media.id)).toBe(true);
    });
});

describe('removing a profile', () => {
    let member;
    let decisionId;

    beforeEach(async () => {
        member = await createMember({ hasPhoto: true });
        decisionId = await removeTarget('user', member.id);
    });

    test('clears its photo and leaves the account active', async () => {
        expect(await readDocument(`profiles/${member.id}`)).toMatchObject({
            photo: null,
            status: 'active',
        });
    });

    test('can be undone with its photo', async () => {
        await undoDecision(moderator, decisionId);
        const { photo } = await readDocument(`profiles/${member.id}`);
        expect(await hasMedia(photo.id)).toBe(true);
    });

    test("is not undone over the member's later edit", async () => {
        const { handle, name } = member;
        await member.call('accounts', 'updateProfile', {
            handle,
            name,
            bio: 'New',
            homeGymId: null,
        });
        await undoDecision(moderator, decisionId);
        expect(await readDocument(`profiles/${member.id}`)).toMatchObject({ bio: 'New' });
    });
});

describe('removing a dating card', () => {
    let pair;
    let decisionId;

    beforeEach(async () => {
        pair = await createDealtPair();
        await reportTarget(pair.ana, 'datingCard', pair.benCard.id);
        decisionId = await decideCase(moderator, `datingCard_${pair.ben.id}`, 'remove');
    });

    test('takes it out of the deck', async () => {
        expect(await listCards(pair.ana)).toEqual([]);
    });

    test('can be undone, and the card is dealt once its member opens Swipe', async () => {
        await undoDecision(moderator, decisionId);
        await listCards(pair.ben);
        expect(await listCards(pair.ana)).toEqual([pair.benCard]);
    });
});

describe('a ban', () => {
    let member;
    let post;

    beforeAll(async () => {
        member = await createMember();
        post = await publishPost(member);
        await banMember(moderator, member);
    });

    test('stops calls and writes made with a token that is still valid', async () => {
        expect(await checkAccess(member)).toEqual(NO_ACCESS);
    });

    test('stops reads made with a token that is still valid', async () => {
        await expect(getDoc(doc(member.db, `profiles/${reporter.id}`))).rejects.toMatchObject({
            code: 'permission-denied',
        });
    });

    test("hides the member's posts", async () => {
        expect(await listVisiblePostIds(post)).toEqual([]);
    });

    test('hides the member from search', async () => {
        expect(
            await listIds(reporter, 'search', 'searchProfiles', { text: member.handle }),
        ).toEqual([]);
    });

    test('can be undone, which restores access and chats', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        await undoDecision(moderator, await banMember(moderator, ben));
        await waitForDocument(getInboxEntryPath(ana, conversationId));
        expect(await checkAccess(ben)).toEqual(FULL_ACCESS);
    });

    test('is refused for a moderator', async () => {
        await expect(
            banMember(moderator, await createMember({ type: 'moderator' })),
        ).rejects.toThrow("A moderator can't be banned");
    });
});

describe("a friend's follower, following, like and comment counts", () => {
    let friend;
    let post;
    let decisionId;

    async function readCounts() {
        const { followerCount, followingCount } = await readDocument(`profiles/${friend.id}`);
        const { likeCount, commentCount } = await readDocument(`posts/${post.id}`);
        return [followerCount, followingCount, likeCount, commentCount];
    }

    /** Resolves with the counts once none of them is `previousCount`. */
    function waitForRecount(previousCount) {
        return waitUntil(
            async () => {
                const counts = await readCounts();
                return !counts.includes(previousCount) && counts;
            },
            { description: `no count is ${previousCount}` },
        );
    }

    beforeEach(async () => {
        const member = await createMember();
        friend = await createMember();
        [post] = await Promise.all([publishPost(friend), makeFriends(member, friend)]);
        await Promise.all([likePost(member, post), addComment(member, post, 'Buy followers')]);
        await waitForRecount(0);
        decisionId = await banMember(moderator, member);
    });

    test('leave out a banned member', async () => {
        expect(await waitForRecount(1)).toEqual([0, 0, 0, 0]);
    });

    test('include the member again once the ban is undone', async () => {
        await waitForRecount(1);
        await undoDecision(moderator, decisionId);
        expect(await waitForRecount(0)).toEqual([1, 1, 1, 1]);
    });
});
