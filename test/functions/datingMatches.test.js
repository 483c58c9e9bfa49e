import { chunk, range } from 'es-toolkit';
import createDocuments from '../../dev/seed/createDocuments.js';
import runAction from '../../dev/seed/runAction.js';
import { encryptToken } from '../../functions/runtime/tokens.js';
import { adminDb, readDocument, waitForDocument } from '../support/admin.js';
import { listMessages, openDirectChat, sendText } from '../support/chat.js';
import {
    copyDater,
    createDater,
    createDealtPair,
    createMatchedPair,
    fetchBatch,
    getMatchPath,
    swipeCard,
} from '../support/dating.js';
import { makeFriends } from '../support/members.js';
import { blockMember, listIds, unblockAll } from '../support/social.js';
import { readNotifications } from '../support/standIns.js';

const listMatches = async (dater) => (await dater.call('dating', 'listMatches')).items;
const unmatchMember = (dater, other) => dater.call('dating', 'unmatchMember', { userId: other.id });

async function listInboxIds(member) {
    const { docs } = await adminDb
        .collection('inboxEntries')
        .where('userId', '==', member.id)
        .get();
    return docs.map((entry) => entry.get('conversationId'));
}

async function countContaining(collectionName, field, userId) {
    return (await adminDb.collection(collectionName).where(field, 'array-contains', userId).get())
        .size;
}

test('a mutual like gives both members one match and one chat', async () => {
    const { ana, ben, conversationId } = await createMatchedPair();

    expect(await listMatches(ana)).toMatchObject([
        { conversationId, member: { handle: ben.handle }, card: { name: 'Ben' } },
    ]);
    expect(await listMatches(ben)).toMatchObject([{ conversationId, member: { id: ana.id } }]);
    expect(await Promise.all([ana, ben].map(listInboxIds))).toEqual([
        [conversationId],
        [conversationId],
    ]);
});

test('marking matches as seen stores the time on the dating profile', async () => {
    const dater = await createDater();
    await dater.call('dating', 'markMatchesSeen', { seenUntil: 5 });

    expect(await readDocument(`datingProfiles/${dater.id}`)).toMatchObject({ matchesSeenUntil: 5 });
});

test('a repeated like creates no second chat and sends no second push', async () => {
    const { ana, ben, anaCard, conversationId } = await createMatchedPair();
    await swipeCard(ben, anaCard);

    expect(await listInboxIds(ana)).toEqual([conversationId]);
    expect(await readNotifications(ana)).toMatchObject([
        { kind: 'match', path: `/chat/${conversationId}` },
    ]);
    expect(await readNotifications(ben)).toEqual([]);
});

test('50 pairs liking simultaneously give exactly 50 matches and 50 chats', async () => {
    const cards = await copyDater(
        await createDater(),
        range(100).map(() => ({})),
    );
    const daters = cards.map((card) => ({ ...card, email: `${card.id}@example.com` }));
    await createDocuments(
        daters.map(({ id, email }) => ({
            path: `users/${id}`,
            address: email,
            status: 'active',
            type: 'member',
        })),
    );
    const pairs = chunk(daters, 2);
    const likeCard = ([from, to]) =>
        runAction(from, 'dating', 'swipeCard', {
            token: encryptToken(to.id, from.tokenKey),
            action: 'like',
        });

    await Promise.all(pairs.flatMap((pair) => [pair, pair.toReversed()]).map(likeCard));

    const counts = await Promise.all(
        pairs.map(async ([{ id }]) => ({
            matchCount: await countContaining('matches', 'userIds', id),
            chatCount: await countContaining('conversations', 'memberIds', id),
        })),
    );
    expect(counts).toEqual(Array(50).fill({ matchCount: 1, chatCount: 1 }));
});

test('a like changes nothing that its target can see', async () => {
    const { ana, ben, benCard } = await createDealtPair();
    const readVisibleState = () =>
        Promise.all([
            fetchBatch(ben),
            listMatches(ben),
            ben.call('activity', 'listActivity'),
            readNotifications(ben),
            ...['users', 'profiles', 'datingProfiles'].map((name) =>
                readDocument(`${name}/${ben.id}`),
            ),
        ]);
    const expectedState = await readVisibleState();

    await swipeCard(ana, benCard);

    expect(await readVisibleState()).toEqual(expectedState);
});

test('passing a member who liked first makes no match and returns nothing', async () => {
    const { ana, ben, anaCard, benCard } = await createDealtPair();
    await swipeCard(ana, benCard, 'like');

    expect(await swipeCard(ben, anaCard, 'pass')).toBeNull();
    expect(await readDocument(getMatchPath(ana, ben))).toBeUndefined();
});

test('liking a member who passed first makes no match', async () => {
    const { ana, ben, anaCard, benCard } = await createDealtPair();
    await swipeCard(ben, anaCard, 'pass');
    await swipeCard(ana, benCard, 'like');

    expect(await readDocument(getMatchPath(ana, ben))).toBeUndefined();
});

test('turning dating off keeps the match and its chat, without the card', async () => {
    const { ana, ben, conversationId } = await createMatchedPair();
    await ben.call('dating', 'setDatingEnabled', { enabled: false });
    await sendText(ben, conversationId, 'Still here');

    expect(await listMatches(ana)).toMatchObject([{ conversationId, card: null }]);
    expect(await listMessages(conversationId)).toMatchObject([{ body: 'Still here' }]);
});

test('unmatching removes the match, chat and Activity for both', async () => {
    const { ana, ben, conversationId } = await createMatchedPair();
    await sendText(ben, conversationId, 'Hello');
    await unmatchMember(ana, ben);

    for (const dater of [ana, ben]) {
        expect(await listMatches(dater)).toEqual([]);
        expect(await listInboxIds(dater)).toEqual([]);
        expect(await listIds(dater, 'activity', 'listActivity')).toEqual([]);
    }
    expect(await listMessages(conversationId)).toEqual([]);
});

test('liking again after being unmatched restores nothing', async () => {
    const { ana, ben, anaCard } = await createMatchedPair();
    await unmatchMember(ana, ben);
    await swipeCard(ben, anaCard);

    expect(await listMatches(ana)).toEqual([]);
    expect(await listInboxIds(ana)).toEqual([]);
});

test('blocking removes the match and chat, and unblocking restores neither', async () => {
    const { ana, ben, conversationId } = await createMatchedPair();
    await blockMember(ana, ben);
    await unblockAll(ana);
    await waitForDocument(getMatchPath(ana, ben), (match) => match.state === 'unmatched');

    expect(await listMatches(ben)).toEqual([]);
    expect(await readDocument(`conversations/${conversationId}`)).toBeUndefined();
    expect(await Promise.all([ana, ben].map(listInboxIds))).toEqual([[], []]);
});

test('friends who match and then unmatch keep their direct chat', async () => {
    const { ana, ben, anaCard, benCard } = await createDealtPair();
    await makeFriends(ana, ben);
    const directChatId = await openDirectChat(ana, ben);
    await sendText(ana, directChatId, 'Legs at six?');
    await Promise.all([swipeCard(ana, benCard), swipeCard(ben, anaCard)]);
    expect(await listInboxIds(ben)).toHaveLength(2);

    await unmatchMember(ana, ben);

    expect(await listInboxIds(ben)).toEqual([directChatId]);
    expect(await listMessages(directChatId)).toMatchObject([{ body: 'Legs at six?' }]);
});

test('a banned member is not listed in Matches', async () => {
    const { ana, ben } = await createMatchedPair();
    await adminDb.doc(`profiles/${ben.id}`).update({ status: 'banned' });

    expect(await listMatches(ana)).toEqual([]);
});
