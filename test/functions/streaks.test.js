import { deleteDoc, doc } from 'firebase/firestore';
import { readDocument } from '../support/admin.js';
import { hasMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import runSweeps from '../support/runSweeps.js';
import { publishPostAt, setServerTime, startChallenge } from '../support/streaks.js';
import waitUntil from '../support/waitUntil.js';

let member;

const readStreak = () => readDocument(`streaks/${member.id}`);
const readChallenge = (challengeId) => readDocument(`challenges/${challengeId}`);
const abandonChallenge = (caller, challengeId) =>
    caller.call('streaks', 'abandonChallenge', { challengeId, utcOffsetMin: 0 });

beforeEach(async () => {
    member = await createMember();
});

describe('the streak', () => {
    test('is 3 after posts on the three days around the Berlin clock change', async () => {
        await publishPostAt(member, '2026-03-28T23:30+01:00', { utcOffsetMin: 60 });
        await publishPostAt(member, '2026-03-29T23:30+02:00', { utcOffsetMin: 120 });
        await publishPostAt(member, '2026-03-30T00:10+02:00', { utcOffsetMin: 120 });
        expect(await readStreak()).toMatchObject({ current: 3, best: 3 });
    });

    test('stays 5 after flying from Tokyo to the previous date in Honolulu', async () => {
        for (const day of ['07', '08', '09', '10', '11']) {
            await publishPostAt(member, `2026-06-${day}T08:00+09:00`, { utcOffsetMin: 540 });
        }
        await publishPostAt(member, '2026-06-10T22:00-10:00', { utcOffsetMin: -600 });
        expect(await readStreak()).toMatchObject({ current: 5, lastActiveDate: '2026-06-11' });
    });

    test('keeps the day of a deleted post', async () => {
        const post = await publishPost(member);
        await deleteDoc(doc(member.db, `posts/${post.id}`));
        await waitUntil(async () => !(await hasMedia(post.media[0].id)));
        expect((await readStreak()).current).toBe(1);
    });
});

describe('a challenge', () => {
    test('counts a post made earlier on its start day', async () => {
        await publishPostAt(member, '2026-05-01T08:00Z');
        expect(await readChallenge(await startChallenge(member))).toMatchObject({
            userId: member.id,
            startDate: '2026-05-01',
            daysMet: 1,
            state: 'active',
        });
    });

    test("starts on the member's local date", async () => {
        await setServerTime('2026-05-01T20:00Z');
        const challengeId = await startChallenge(member, { utcOffsetMin: 540 });
        expect((await readChallenge(challengeId)).startDate).toBe('2026-05-02');
    });

    test('is started once by two simultaneous requests', async () => {
        const results = await Promise.allSettled([
            startChallenge(member),
            startChallenge(member, { lengthDays: 75 }),
        ]);
        const errors = results.flatMap(({ reason }) => reason?.message ?? []);
        expect(errors).toEqual([expect.stringContaining('You already have an active challenge.')]);
        expect((await readStreak()).recentChallenges).toHaveLength(1);
    });

    test('of an unlisted length is refused', async () => {
        await expect(startChallenge(member, { lengthDays: 1 })).rejects.toThrow(
            'Choose one of the challenge lengths.',
        );
    });

    test('is stored as failed when it is restarted after a miss', async () => {
        await setServerTime('2026-05-01T08:00Z');
        const challengeId = await startChallenge(member);
        await setServerTime('2026-05-02T08:00Z');
        await startChallenge(member);
        expect((await readChallenge(challengeId)).state).toBe('failed');
    });

    test('that failed is repaired by a post tapped at 23:50 and uploaded the next day', async () => {
        await publishPostAt(member, '2026-05-01T08:00Z');
        const challengeId = await startChallenge(member);
        await setServerTime('2026-05-03T07:00Z');
        await runSweeps();
        expect((await readChallenge(challengeId)).state).toBe('failed');

        await publishPost(member, { tappedAt: Date.parse('2026-05-02T23:50Z') });

        expect(await readChallenge(challengeId)).toMatchObject({ state: 'active', daysMet: 2 });
    });

    test('can be abandoned again after a lost reply', async () => {
        await setServerTime('2026-05-01T08:00Z');
        const challengeId = await startChallenge(member);
        await abandonChallenge(member, challengeId);
        await abandonChallenge(member, challengeId);
        expect((await readChallenge(challengeId)).state).toBe('abandoned');
    });

    test('cannot be abandoned by another member', async () => {
        const challengeId = await startChallenge(member);
        await expect(abandonChallenge(await createMember(), challengeId)).rejects.toThrow(
            'already ended',
        );
        expect((await readChallenge(challengeId)).state).toBe('active');
    });
});
