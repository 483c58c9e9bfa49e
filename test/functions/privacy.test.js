import { randomUUID } from 'node:crypto';
import { difference, range, uniq } from 'es-toolkit';
import createDocuments from '../../dev/seed/createDocuments.js';
import serverServices, { uploadBytes } from '../../dev/standIns/serverServices.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import {
    ANONYMOUS_COLLECTIONS,
    MEMBER_DOCUMENTS,
} from '../../functions/privacy/memberDocuments.js';
import {
    FINAL_PASS_DELAY_MS,
    PURGE_LEASE_MS,
} from '../../functions/privacy/purgeDeletedAccounts.js';
import { checkAccess, hasAuthUser, NO_ACCESS } from '../support/accounts.js';
import { readDocument, waitForDeletion, waitForDocument } from '../support/admin.js';
import {
    createFriendsChat,
    getInboxEntryPath,
    sendText,
    waitForUnreadCount,
} from '../support/chat.js';
import { createClient } from '../support/clients.js';
import { advanceClock } from '../support/clock.js';
import createFullAccount from '../support/createFullAccount.js';
import { downloadMedia, listMediaIds } from '../support/media.js';
import { createMember } from '../support/members.js';
import { banMember, undoDecision } from '../support/moderation.js';
import { deleteAccount, exportData, findMemberTraces, runPurge } from '../support/privacy.js';
import { listIds } from '../support/social.js';
import { listCollectionNames } from '../support/sourceFiles.js';

const MODERATION_COLLECTIONS = ['moderationCases', 'moderationDecisions', 'reports'];

const toCollectionNames = (paths) => uniq(paths.map((path) => path.split('/')[0])).sort();

async function runBothPurgePasses() {
    await runPurge();
    await advanceClock(FINAL_PASS_DELAY_MS);
    await runPurge();
}

test('every collection in the source is in the table of member documents or is anonymous', () => {
    const listedNames = [
        ...MEMBER_DOCUMENTS.map((row) => row.collection),
        ...ANONYMOUS_COLLECTIONS,
    ];
    expect(uniq(listedNames).sort()).toEqual(listCollectionNames());
});

describe('a member who has used every feature', () => {
    let scene;

    beforeAll(async () => {
        scene = await createFullAccount();
    }, 2 * MINUTE_MS);

    test("is named in every collection that an email account's use can reach", async () => {
        const usedNames = toCollectionNames(await findMemberTraces(scene.member));
        expect(difference(listCollectionNames(), [...usedNames, ...ANONYMOUS_COLLECTIONS])).toEqual(
            ['checkInTotals', 'deletionJobs', 'fanOutJobs', 'gyms', 'passwords'],
        );
    });

    describe('gets an export that', () => {
        let sections;
        let replyText;

        beforeAll(async () => {
            const result = await exportData(scene.member);
            sections = result.sections;
            replyText = JSON.stringify(result.pages);
        });

        test("has records in every section except a gym account's", () => {
            const emptyNames = Object.keys(sections).filter((name) => sections[name].length === 0);
            expect(emptyNames).toEqual([
                'gym',
                'checkInTotals',
                'creatorCollaborations',
                'removedTrainers',
            ]);
        });

        test('holds their private details, with ISO times', () => {
            expect(sections.account).toMatchObject([
                {
                    address: scene.member.email,
                    birthDate: '1995-04-12',
                    createdAt: expect.stringMatching(/^\d{4}-.+Z$/),
                },
            ]);
        });

        test('names their followers by handle', () => {
            expect(sections.followers).toMatchObject([{ handle: scene.friend.handle }]);
        });

        test('links to their media', async () => {
            const [{ id }] = scene.post.media;
            const response = await fetch(sections.media.find((file) => file.id === id).url);
            expect(Buffer.from(await response.arrayBuffer())).toEqual(await downloadMedia(id));
        });

        test("holds none of another member's text or address", () => {
            expect(replyText).not.toMatch(new RegExp(`Text of the friend|${scene.friend.email}`));
        });

        test('does not reveal who blocked them', () => {
            expect(replyText).not.toMatch(new RegExp(`${scene.third.id}|${scene.third.handle}`));
        });

        test('does not identify the member behind a card that they liked, reported and blocked', () => {
            expect(replyText).not.toMatch(
                new RegExp(`${scene.stranger.id}|${scene.stranger.handle}`),
            );
        });

        test('holds the reports that they made, and none about them', () => {
            expect(sections.reports).toMatchObject([{ targetType: 'datingCard' }]);
        });
    });

    describe('after deletion and the purge', () => {
        beforeAll(async () => {
            await deleteAccount(scene.member);
            await runBothPurgePasses();
        });

        test('is in no document, Auth record or file, apart from moderation records', async () => {
            expect(toCollectionNames(await findMemberTraces(scene.member))).toEqual(
                MODERATION_COLLECTIONS,
            );
        });

        test("is not counted on another member's post", async () => {
            const post = await waitForDocument(
                `posts/${scene.friendPost.id}`,
                ({ likeCount, commentCount }) => likeCount + commentCount === 0,
            );
            expect(post).toMatchObject({ state: 'published', taggedUserIds: [] });
        });

        test("is not counted on another member's profile", async () => {
            const profile = await waitForDocument(
                `profiles/${scene.friend.id}`,
                ({ followerCount, followingCount }) => followerCount + followingCount === 3,
            );
            expect(profile).toMatchObject({ followerCount: 1, followingCount: 2 });
        });

        test('leaves a group that still works for its other members', async () => {
            const { friend, third, groupId } = scene;
            await sendText(third, groupId, 'Still here');
            const inboxEntry = await waitForUnreadCount(friend, groupId, 1);
            expect(inboxEntry).toMatchObject({ members: [{ id: third.id }], formerMembers: [] });
        });

        test('leaves their handle free', async () => {
            const { handle } = scene.member;
            expect(await scene.friend.call('accounts', 'checkHandle', { handle })).toEqual({
                isAvailable: true,
            });
        });
    });

    describe("after their gym's deletion and the purge", () => {
        beforeAll(async () => {
            await deleteAccount(scene.gym);
            await runBothPurgePasses();
        });

        test('nothing names the gym', async () => {
            expect(await findMemberTraces(scene.gym)).toEqual([]);
        });

        test('a post that tagged the gym stays, without the tag', async () => {
            const { items } = await scene.friend.call('posts', 'getPosts', {
                postIds: [scene.friendPost.id],
            });
            expect(items).toMatchObject([{ gymId: null, collaborator: null }]);
        });

        test("a visitor's open check-in is closed and stays in their history", async () => {
            const { sections } = await exportData(scene.friend);
            expect(sections.checkIns).toMatchObject([
                { gymName: 'Deleted gym', endedAt: expect.any(String) },
            ]);
        });
    });
});

describe('an export', () => {
    test(
        'holds each of 10,000 records once',
        async () => {
            const member = await createMember();
            const ids = range(10_000).map((index) => `${member.id}-${index}`);
            await createDocuments(
                ids.map((id) => ({ path: `challenges/${id}`, userId: member.id })),
            );
            const { sections } = await exportData(member);
            // Other tests read the whole database.
            await deleteAccount(member);
            await runPurge();
            expect(sections.challenges.map(({ id }) => id).sort()).toEqual(ids.sort());
        },
        2 * MINUTE_MS,
    );

    test('is available to a banned member', async () => {
        const [moderator, member] = await Promise.all([
            createMember({ type: 'moderator' }),
            createMember(),
        ]);
        await banMember(moderator, member);
        const { sections } = await exportData(member);
        expect(sections.moderationDecisions).toMatchObject([{ action: 'ban', reason: 'spam' }]);
    });
});

describe('deletion, before any purge,', () => {
    let chat;

    beforeAll(async () => {
        chat = await createFriendsChat();
        await sendText(chat.ben, chat.conversationId, 'Legs at six?');
        await waitForUnreadCount(chat.ana, chat.conversationId, 1);
        await deleteAccount(chat.ben);
    });

    test('refuses a token that is still valid', async () => {
        expect(await checkAccess(chat.ben)).toEqual(NO_ACCESS);
    });

    test('deletes the Auth record', async () => {
        expect(await hasAuthUser({ uid: chat.ben.id })).toBe(false);
    });

    test('hides the member', async () => {
        expect(
            await listIds(chat.ana, 'search', 'searchProfiles', { text: chat.ben.handle }),
        ).toEqual([]);
    });

    test("removes their unread messages from the recipient's badge", async () => {
        await expect(
            waitForDeletion(getInboxEntryPath(chat.ana, chat.conversationId)),
        ).resolves.toBeUndefined();
    });

    test('frees the address for a new account', async () => {
        await expect(createMember({ email: chat.ben.email })).resolves.toHaveProperty('id');
    });
});

describe("a signed-out phone that holds an account's lookup token", () => {
    let member;
    let lookupToken;

    const lookUpAccount = () => createClient().call('accounts', 'lookUpAccount', { lookupToken });

    beforeEach(async () => {
        member = await createMember();
        ({ lookupToken } = await readDocument(`users/${member.id}`));
    });

    test('learns that the account exists', async () => {
        expect(await lookUpAccount()).toEqual({ isDeleted: false });
    });

    test('is not told of a deletion when the account is only missing', async () => {
        lookupToken = randomUUID();
        expect(await lookUpAccount()).toEqual({ isDeleted: false });
    });

    test('learns of its deletion before the purge', async () => {
        await deleteAccount(member);
        expect(await lookUpAccount()).toEqual({ isDeleted: true });
    });
});

test('deletion is refused without a recent sign-in', async () => {
    const member = await createMember();
    await advanceClock(6 * MINUTE_MS);
    await expect(member.call('privacy', 'deleteAccount')).rejects.toThrow('Sign in again');
});

test('an interrupted purge resumes after its lease', async () => {
    const member = await createMember({ hasPhoto: true });
    await deleteAccount(member);
    const mediaStore = {
        ...serverServices.mediaStore,
        remove: () => Promise.reject(new Error('Store outage')),
    };
    await expect(runPurge({ ...serverServices, mediaStore })).rejects.toThrow('Store outage');
    await advanceClock(PURGE_LEASE_MS);
    await runBothPurgePasses();
    expect(await findMemberTraces(member)).toEqual([]);
});

test('the final pass removes an upload that finished after the first', async () => {
    const member = await createMember();
    await deleteAccount(member);
    await runPurge();
    await uploadBytes(Buffer.from('late'), {
        ownerId: member.id,
        kind: 'image',
        contentType: 'image/webp',
    });
    await advanceClock(FINAL_PASS_DELAY_MS);
    await runPurge();
    expect(await listMediaIds(member)).toEqual([]);
});

describe('a banned member who deletes their account', () => {
    let moderator;
    let member;
    let decisionId;

    beforeEach(async () => {
        [moderator, member] = await Promise.all([
            createMember({ type: 'moderator' }),
            createMember(),
        ]);
        decisionId = await banMember(moderator, member);
        await deleteAccount(member);
    });

    test('cannot sign up again with the same address', async () => {
        await expect(createMember({ email: member.email })).rejects.toThrow("can't be used");
    });

    test('can sign up again once the ban is undone', async () => {
        await undoDecision(moderator, decisionId);
        await expect(createMember({ email: member.email })).resolves.toHaveProperty('id');
    });

    test('stays deleted when the ban is undone', async () => {
        await undoDecision(moderator, decisionId);
        expect(await readDocument(`users/${member.id}`)).toMatchObject({ status: 'deleted' });
    });
});
