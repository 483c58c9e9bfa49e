import { range } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { doc, updateDoc } from 'firebase/firestore';
import createWriteCounter from '../../functions/limits/createWriteCounter.js';
import writeLimits from '../../functions/limits/writeLimits.js';
import { HOUR_MS } from '../../functions/domain/time.js';
import { readDocument, waitForDocument } from '../support/admin.js';
import { createFriendsChat, sendText, waitForUnreadCount } from '../support/chat.js';
import { advanceClock, getServerTime } from '../support/clock.js';
import { createMember } from '../support/members.js';
import { createFolder } from '../support/saved.js';

const WINDOW_START = Date.parse('2026-03-02T10:00:00Z');

async function readThrottledUntil(member) {
    return (await readDocument(`users/${member.id}`)).throttledUntil?.toMillis();
}

/** Delivers one create event for each of `indexes` to a collection's counter. */
async function deliverEvents(
    collectionName,
    member,
    indexes,
    { before = null, now = WINDOW_START } = {},
) {
    const writeLimit = writeLimits[collectionName];
    const countWrite = createWriteCounter(writeLimit, collectionName);
    const after = { [writeLimit.ownerField]: member.id, isPrivate: true };
    for (const index of indexes) {
        await countWrite(
            { id: 'same-id', before, after, changedAt: Timestamp.fromMillis(index) },
            { now },
        );
    }
}

describe('the write counter', () => {
    const privacyChange = { before: { isPrivate: false } };
    const { limit } = writeLimits.profiles;
    let member;

    beforeEach(async () => {
        member = await createMember();
    });

    test('counts a repeated delivery once', async () => {
        await deliverEvents('profiles', member, [...range(limit), 0], privacyChange);
        expect(await readThrottledUntil(member)).toBeUndefined();
    });

    test('throttles until the end of the hour after one write too many', async () => {
        await deliverEvents('profiles', member, range(limit + 1), privacyChange);
        expect(await readThrottledUntil(member)).toBe(WINDOW_START + HOUR_MS);
    });

    test('starts again in the next hour', async () => {
        await deliverEvents('profiles', member, range(limit), privacyChange);
        await deliverEvents('profiles', member, [limit], {
            ...privacyChange,
            now: WINDOW_START + HOUR_MS,
        });
        expect(await readThrottledUntil(member)).toBeUndefined();
    });

    test("ignores the server's updates, such as a follower count", async () => {
        await deliverEvents('profiles', member, range(limit + 1), {
            before: { isPrivate: true, followerCount: 1 },
        });
        expect(await readThrottledUntil(member)).toBeUndefined();
    });

    test('accepts half of a sampled limit', async () => {
        await deliverEvents('likes', member, range(writeLimits.likes.limit / 2));
        expect(await readThrottledUntil(member)).toBeUndefined();
    });

    test('throttles past a sampled limit, also when one document is recreated', async () => {
        await deliverEvents('likes', member, range(writeLimits.likes.limit * 1.5));
        expect(await readThrottledUntil(member)).toBe(WINDOW_START + HOUR_MS);
    });
});

test("the rules refuse a member's writes once the triggers have counted a flood", async () => {
    const member = await createMember();
    await advanceClock(HOUR_MS - ((await getServerTime()) % HOUR_MS));
    for (const index of range(writeLimits.profiles.limit + 1)) {
        await updateDoc(doc(member.db, `profiles/${member.id}`), { isPrivate: index % 2 === 0 });
    }
    await waitForDocument(`users/${member.id}`, ({ throttledUntil }) => throttledUntil);
    await expect(createFolder(member)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a burst of messages that were queued offline is accepted', async () => {
    const messageCount = 40;
    const { ana, ben, conversationId } = await createFriendsChat();
    await Promise.all(
        range(messageCount).map((index) => sendText(ana, conversationId, `Set ${index}`)),
    );
    await waitForUnreadCount(ben, conversationId, messageCount);
    expect(await readThrottledUntil(ana)).toBeUndefined();
});

test('a callable refuses a request that is too large', async () => {
    const member = await createMember();
    await expect(
        member.call('feed', 'listHomePosts', { padding: 'x'.repeat(200_000) }),
    ).rejects.toThrow('too much to send');
});
