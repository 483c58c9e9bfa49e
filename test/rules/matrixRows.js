/**
 * The rules matrix: one row for each collection. Anything that `allowed` omits must be denied.
 *
 * allowed      The roles that may get, list, create, update and delete.
 * getId        The id of the document that belongs to `userId`.
 * getFields    Its fields, valid for a create wherever one is allowed.
 * serverFields What the server adds after the create.
 * getFilters   The filters of the list query, as the app sends them.
 * changes      The update, valid wherever one is allowed.
 */
import { serverTimestamp, where } from 'firebase/firestore/lite';
import buildPendingPost from '../../dev/seed/buildPendingPost.js';
import { buildMessage } from '../../functions/domain/chat.js';

const OWNER = ['owner'];
const UNBLOCKED_MEMBERS = ['owner', 'follower', 'stranger', 'moderator'];

const SERVER_ONLY_COLLECTIONS = [
    'blocks',
    'checkInTotals',
    'codes',
    'collaborations',
    'conversations',
    'datingCards',
    'deletedAccounts',
    'deletionJobs',
    'exploreEntries',
    'fanOutJobs',
    'gymRosters',
    'handles',
    'media',
    'messageAttachments',
    'moderationCases',
    'moderationDecisions',
    'passwords',
    'positions',
    'pushTokens',
    'rateLimits',
    'relations',
    'removedAffiliations',
    'reportedFiles',
    'reports',
    'sweepCursors',
    'swipes',
    'timelineEntries',
];

const addCreatedAt = (fields) => ({ ...fields, createdAt: serverTimestamp() });

const DEFAULT_ROW = {
    allowed: {},
    getId: (userId) => userId,
    getFields: (userId) => addCreatedAt({ userId }),
    getFilters: (userId) => [where('userId', '==', userId)],
    changes: { count: 1 },
};

const ROWS = {
    ...Object.fromEntries(SERVER_ONLY_COLLECTIONS.map((name) => [name, {}])),
    users: {
        allowed: { get: ['owner', 'banned', 'noProfile'], update: OWNER },
        changes: { discoverable: true },
    },
    profiles: {
        allowed: { get: [...UNBLOCKED_MEMBERS, 'banned', 'noProfile'], update: OWNER },
        changes: { isPrivate: true },
    },
    gyms: { allowed: { get: UNBLOCKED_MEMBERS } },
    streaks: { allowed: { get: OWNER } },
    challenges: { allowed: { get: OWNER, list: OWNER } },
    activeCheckIns: { allowed: { get: OWNER } },
    checkIns: { allowed: { get: OWNER, list: OWNER } },
    datingProfiles: { allowed: { get: OWNER } },
    matches: {
        allowed: { get: OWNER, list: OWNER },
        getId: (userId) => `host_${userId}`,
        getFields: (userId) => ({ userIds: ['host', userId], state: 'active' }),
        getFilters: (userId) => [
            where('userIds', 'array-contains', userId),
            where('state', '==', 'active'),
        ],
    },
    activities: {
        allowed: { list: OWNER },
        getFields: (userId) => ({ userId, isUnread: true }),
        getFilters: (userId) => [where('userId', '==', userId), where('isUnread', '==', true)],
        changes: { isUnread: false },
    },
    posts: {
        allowed: {
            get: ['owner', 'follower'],
            list: ['owner', 'follower'],
            create: OWNER,
            delete: OWNER,
        },
        getFields: (id) => addCreatedAt(buildPendingPost({ id }, { media: [], tappedAt: 0 })),
        serverFields: { state: 'published' },
        getFilters: (userId) => [
            where('authorId', '==', userId),
            where('state', '==', 'published'),
            where('type', '==', 'photo'),
        ],
        changes: { caption: 'Edited' },
    },
    comments: {
        allowed: { get: OWNER, create: OWNER, delete: OWNER },
        getFields: (userId) => addCreatedAt({ userId, postId: 'photo', text: 'Strong.' }),
        changes: { text: 'Edited' },
    },
    likes: {
        allowed: { get: OWNER, create: OWNER, delete: OWNER },
        getId: (userId) => `photo_${userId}`,
        getFields: (userId) => addCreatedAt({ userId, postId: 'photo' }),
    },
    storyViews: {
        allowed: { get: OWNER, create: OWNER },
        getId: (userId) => `story_${userId}`,
        getFields: (userId) => addCreatedAt({ userId, postId: 'story' }),
    },
    follows: {
        allowed: { get: OWNER, create: OWNER, delete: OWNER },
        getId: (userId) => `${userId}_host`,
        getFields: (followerId) =>
            addCreatedAt({ followerId, targetId: 'host', status: 'requested' }),
        getFilters: (userId) => [where('followerId', '==', userId)],
        changes: { status: 'active' },
    },
    saveFolders: {
        allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER, delete: OWNER },
        getFields: (userId) => addCreatedAt({ userId, name: 'Legs' }),
        changes: { name: 'Leg day' },
    },
    savedItems: {
        allowed: { get: OWNER, create: OWNER, update: OWNER, delete: OWNER },
        getId: (userId) => `photo_${userId}`,
        getFields: (userId) =>
            addCreatedAt({ userId, postId: 'photo', folderId: `folder-${userId}` }),
        changes: addCreatedAt({}),
    },
    writeReceipts: {
        allowed: { get: OWNER, create: OWNER, update: OWNER },
        getFields: (userId) => ({ userId, sequence: 1, expiresAt: new Date() }),
        changes: { sequence: 2 },
    },
    inboxEntries: {
        allowed: { get: OWNER, list: OWNER },
        changes: { isMuted: true },
    },
    messages: {
        allowed: { get: OWNER, list: OWNER, create: OWNER },
        getFields: (senderId) =>
            addCreatedAt(
                buildMessage({ conversationId: `chat-${senderId}`, senderId, body: 'Hi' }),
            ),
        getFilters: (userId) => [
            where('conversationId', '==', `chat-${userId}`),
            where('createdAt', '>=', new Date(0)),
        ],
        changes: { body: 'Edited' },
    },
    presences: {
        allowed: { get: OWNER, list: OWNER, create: OWNER, update: OWNER },
        getId: (userId) => `chat-${userId}_${userId}`,
        getFields: (userId) => ({
            conversationId: `chat-${userId}`,
            userId,
            isPresent: true,
            heartbeatAt: serverTimestamp(),
            readAt: 0,
        }),
        getFilters: (userId) => [where('conversationId', '==', `chat-${userId}`)],
        changes: { isPresent: false, heartbeatAt: serverTimestamp() },
    },
};

export default Object.entries(ROWS).map(([name, row]) => ({ name, ...DEFAULT_ROW, ...row }));
