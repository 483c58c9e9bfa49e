import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { MODERATION_RETENTION_MS } from '../../functions/domain/moderation.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { readDocument } from '../support/admin.js';
import { createFriendsChat, sendPhoto, sendText } from '../support/chat.js';
import { advanceClock } from '../support/clock.js';
import { createDater, createMatchedPair, listCards } from '../support/dating.js';
import { downloadMedia, hasMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import {
    banMember,
    decideCase,
    getCase,
    listCases,
    reportTarget,
    undoDecision,
} from '../support/moderation.js';
import { publishPost } from '../support/posts.js';
import runSweeps from '../support/runSweeps.js';
import { blockMember } from '../support/social.js';

let moderator;
let author;
let reporter;

async function reportNewPost(fields) {
    return reportTarget(reporter, 'post', (await publishPost(author)).id, fields);
}

beforeAll(async () => {
    [moderator, author, reporter] = await Promise.all([
        createMember({ type: 'moderator' }),
        createMember(),
        createMember(),
    ]);
});

describe('the queue', () => {
    test.each(['listCases', 'listDecisions', 'getReview', 'decideCase', 'undoDecision'])(
        '%s refuses a member who is not a moderator',
        async (action) => {
            await expect(reporter.call('moderation', action)).rejects.toThrow('Only moderators');
        },
    );

    test('groups the reports of one target into one case', async () => {
        const post = await publishPost(author, { caption: 'Buy my pills' });
        const [caseId] = await Promise.all([
            reportTarget(reporter, 'post', post.id),
            reportTarget(moderator, 'post', post.id, { reason: 'safety' }),
        ]);
        expect((await listCases(moderator)).filter(({ id }) => id === caseId)).toMatchObject([
            { reportCount: 2, reasons: ['safety', 'spam'], content: { text: 'Buy my pills' } },
        ]);
    });

    test('lists underage and safety cases before older ones', async () => {
        const spamId = await reportNewPost();
        const underageId = await reportNewPost({ reason: 'underage' });
        const safetyId = await reportNewPost({ reason: 'safety' });
        const expectedIds = [underageId, safetyId, spamId];
        const caseIds = (await listCases(moderator)).map(({ id }) => id);
        expect(caseIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
    });

    test('does not identify the reporter', async () => {
        const review = await getCase(moderator, await reportNewPost());
        expect(JSON.stringify(review)).not.toMatch(new RegExp(`${reporter.id}|${reporter.handle}`));
    });

    test('names a member who has blocked the moderator', async () => {
        const member = await createMember();
        await blockMember(member, moderator);
        const review = await getCase(moderator, await reportTarget(reporter, 'user', member.id));
        expect(review.member.handle).toBe(member.handle);
    });

    test('hides a case from the moderator whom it is about', async () => {
        expect(
            await getCase(moderator, await reportTarget(reporter, 'user', moderator.id)),
        ).toBeNull();
    });

    test('refuses a moderator who dismisses a case about themselves', async () => {
        const caseId = await reportTarget(reporter, 'user', moderator.id);
        await expect(decideCase(moderator, caseId, 'dismiss')).rejects.toThrow(
            'already been handled',
        );
    });

    test('accepts one of two simultaneous decisions', async () => {
        const caseId = await reportNewPost();
        const results = await Promise.allSettled([
            decideCase(moderator, caseId, 'dismiss'),
            decideCase(moderator, caseId, 'remove'),
        ]);
        expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    test('refuses to dismiss a report that the moderator has not seen', async () => {
        const post = await publishPost(author);
        const caseId = await reportTarget(reporter, 'post', post.id);
        await reportTarget(moderator, 'post', post.id);
        await expect(decideCase(moderator, caseId, 'dismiss', { reportCount: 1 })).rejects.toThrow(
            'New reports',
        );
    });

    test('drops a dismissed case', async () => {
        const caseId = await reportNewPost();
        await decideCase(moderator, caseId, 'dismiss');
        expect(await getCase(moderator, caseId)).toBeNull();
    });

    test('has a case again, unchanged, when its dismissal is undone', async () => {
        const caseId = await reportNewPost();
        const expected = await getCase(moderator, caseId);
        await undoDecision(moderator, await decideCase(moderator, caseId, 'dismiss'));
        expect(await getCase(moderator, caseId)).toEqual(expected);
    });
});

describe('the log', () => {
    test("finds a member's decisions by handle, with who made and undid them", async () => {
        const member = await createMember();
        await undoDecision(moderator, await banMember(moderator, member));
        const handle = `@${member.handle.toUpperCase()}`;
        const { items } = await moderator.call('moderation', 'listDecisions', { handle });
        expect(items).toMatchObject([
            {
                action: 'ban',
                isUndone: true,
                moderator: { id: moderator.id },
                undoneBy: { id: moderator.id },
            },
        ]);
    });

    test('refuses to undo a decision twice', async () => {
        const decisionId = await decideCase(moderator, await reportNewPost(), 'dismiss');
        await undoDecision(moderator, decisionId);
        await expect(undoDecision(moderator, decisionId)).rejects.toThrow('already been undone');
    });
});

describe('the copied content', () => {
    test('holds only the reported message, also after an unmatch', async () => {
        const { ana, ben, conversationId } = await createMatchedPair();
        await sendText(ben, conversationId, 'Not reported');
        const caseId = await reportTarget(
            ana,
            'message',
            await sendText(ben, conversationId, 'Send money'),
        );
        await ben.call('dating', 'unmatchMember', { userId: ana.id });
        const { reports } = await getCase(moderator, caseId);
        expect(reports.map(({ content }) => content)).toEqual([{ text: 'Send money', media: [] }]);
    });

    test('keeps a view-once photo that was reported from inside the viewer', async () => {
        const { ana, ben, conversationId } = await createFriendsChat();
        const { messageId, upload } = await sendPhoto(ben, conversationId, { viewOnce: true });
        const expectedBytes = await downloadMedia(upload.id);
        const view = { messageId, requestId: 'first' };
        await ana.call('chat', 'openViewOnce', view);
        const caseId = await reportTarget(ana, 'message', messageId);
        await ana.call('chat', 'closeViewOnce', view);
        const { content } = await getCase(moderator, caseId);
        expect(await downloadMedia(content.media[0].id)).toEqual(expectedBytes);
    });

    test('of one dating card is one case, although each reporter has their own token', async () => {
        const dater = await createDater({ name: 'Reported' });
        for (const name of ['First', 'Second']) {
            const viewer = await createDater({ name, position: dater.position });
            const card = (await listCards(viewer)).find(
                (candidate) => candidate.name === 'Reported',
            );
            await reportTarget(viewer, 'datingCard', card.id);
        }
        expect(await getCase(moderator, `datingCard_${dater.id}`)).toMatchObject({
            reportCount: 2,
        });
    });
});

describe('after the retention period', () => {
    let post;
    let review;
    let removalId;
    let banId;

    beforeAll(async () => {
        post = await publishPost(author);
        review = await getCase(moderator, await reportTarget(reporter, 'post', post.id));
        removalId = await decideCase(moderator, review.id, 'remove');
        banId = await banMember(moderator, await createMember());
        await advanceClock(MODERATION_RETENTION_MS + MINUTE_MS);
        await runSweeps();
    });

    test('a report is deleted', async () => {
        expect(await readDocument(`reports/${review.reports[0].id}`)).toBeUndefined();
    });

    test("a report's copy of a file is deleted", async () => {
        expect(await hasMedia(review.content.media[0].id)).toBe(false);
    });

    test('a decision is deleted', async () => {
        expect(await readDocument(`moderationDecisions/${removalId}`)).toBeUndefined();
    });

    test('a removed post is deleted', async () => {
        expect(await readDocument(`posts/${post.id}`)).toBeUndefined();
    });

    test('a standing ban can still be undone', async () => {
        expect(await undoDecision(moderator, banId)).toEqual({ isRestored: true });
    });
});

describe("the operator's script", () => {
    // Jest's process.env is a copy, and only that copy points the Admin SDK at the emulators.
    const runScript = (...scriptArguments) =>
        promisify(execFile)(
            process.execPath,
            ['functions/scripts/setModerator.js', ...scriptArguments],
            { env: { ...process.env } },
        );

    test('grants the role to a session that is already signed in', async () => {
        const member = await createMember();
        await runScript('grant', `@${member.handle.toUpperCase()}`);
        await expect(member.call('moderation', 'listCases')).resolves.toHaveProperty('items');
    });

    test('revokes the role', async () => {
        const member = await createMember({ type: 'moderator' });
        await runScript('revoke', member.handle);
        await expect(member.call('moderation', 'listCases')).rejects.toThrow('Only moderators');
    });

    test('fails for an unknown handle', async () => {
        await expect(runScript('grant', 'no.such.handle')).rejects.toThrow(
            'No account has the handle',
        );
    });
});
