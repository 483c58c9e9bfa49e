/** What the mocked server holds: documents by path, and the reply of each action. */
import { keyBy } from 'es-toolkit/array';
import { toFolderCover } from '../../../functions/domain/folders.js';
import { calculateStreak } from '../../../functions/domain/streak.js';
import { addDays, toLocalDate } from '../../../functions/domain/time.js';
import {
    EARLIER,
    FRIEND,
    GYM,
    MEDIA,
    MESSAGES,
    MODERATOR,
    NOW,
    PHOTO,
    PHOTO_POST,
    REEL,
    SELF,
    STORIES,
    TRANSFORMATION,
} from './records.js';

const TODAY = toLocalDate(NOW);

const toPage = (...items) => ({ items, nextCursor: null });

function buildAccount(member, userFields) {
    return {
        [`users/${member.id}`]: {
            type: member.type,
            status: 'active',
            address: `${member.id}@example.com`,
            birthDate: '1995-04-02',
            isAddressConfirmed: false,
            discoverable: true,
            ...userFields,
        },
        [`profiles/${member.id}`]: {
            ...member,
            bio: '',
            homeGymId: GYM.id,
            followerCount: 0,
            followingCount: 0,
            specialties: ['Strength'],
            affiliationGymIds: [GYM.id],
        },
    };
}

const CHALLENGE = { id: 'current', lengthDays: 30, startDate: TODAY, state: 'active' };
const CHECK_IN = { gymId: GYM.id, gymName: GYM.name, category: 'legs', at: EARLIER, endedAt: null };
const CARD = {
    id: 'card',
    name: 'Ana',
    age: 30,
    intent: 'both',
    band: 'under1',
    bio: '',
    photos: [PHOTO, { ...PHOTO, id: 'second' }],
};
const REPORTED_CONTENT = {
    text: 'Buy followers',
    media: [...MEDIA, { id: 'voice', kind: 'audio' }],
};
const REPORT_CASE = {
    id: 'case',
    targetType: 'post',
    member: FRIEND,
    content: REPORTED_CONTENT,
    reasons: ['spam'],
    reportCount: 1,
    removalCount: 0,
    firstReportedAt: EARLIER,
    reports: [
        {
            id: 'report',
            reason: 'spam',
            details: '',
            content: REPORTED_CONTENT,
            createdAt: EARLIER,
        },
    ],
};
const POST_PAGE = toPage(PHOTO_POST, REEL, TRANSFORMATION);
const MEMBER_PAGE = toPage(FRIEND);

export const DOCUMENTS = {
    ...buildAccount(SELF),
    ...buildAccount(FRIEND),
    ...buildAccount(GYM),
    ...buildAccount(MODERATOR, { type: 'moderator' }),
    ...buildAccount({ id: 'banned' }, { status: 'banned', ban: { reason: 'spam' } }),
    'users/onboarding': { status: 'onboarding' },
    'gyms/forge': { name: GYM.name, address: '1 Mill Lane', lat: 51.5, lng: 0 },
    'activeCheckIns/sam': CHECK_IN,
    'checkIns/latest': CHECK_IN,
    'streaks/sam': { ...calculateStreak([addDays(TODAY, -1)]), recentChallenges: [CHALLENGE] },
    'challenges/past': { lengthDays: 45, startDate: '2025-06-01', daysMet: 0, state: 'abandoned' },
    'datingProfiles/sam': {
        ...CARD,
        enabled: true,
        gender: 'man',
        interestedIn: ['woman'],
        minAge: 18,
        maxAge: 99,
        maxKm: 25,
        isHiddenFromGym: false,
        matchesSeenUntil: 0,
    },
    'inboxEntries/crew_sam': {
        conversationId: 'crew',
        userId: SELF.id,
        kind: 'group',
        name: 'Morning crew',
        members: [FRIEND],
        formerMembers: [],
        hiddenUserIds: [],
        lastMessage: MESSAGES[1],
        historyStartsAt: 0,
        readAt: 0,
        unreadCount: 0,
        activityAt: EARLIER,
    },
    ...keyBy(MESSAGES.toReversed(), ({ id }) => `messages/${id}`),
};

export const ACTION_REPLIES = {
    getCheckInTotals: [{ date: TODAY, count: 0 }],
    getCollaboration: { state: 'received' },
    getPosts: toPage(REEL),
    getReview: REPORT_CASE,
    listActivity: toPage({
        id: 'like',
        kind: 'like',
        actor: FRIEND,
        description: 'liked your post.',
        post: PHOTO_POST,
        isUnread: true,
        createdAt: EARLIER,
    }),
    listAuthorStories: toPage(...STORIES),
    listBlockedMembers: MEMBER_PAGE,
    listCards: toPage(CARD),
    listCases: toPage(REPORT_CASE),
    listCollaborators: MEMBER_PAGE,
    listComments: toPage({ id: 'comment', author: FRIEND, text: 'Strong', createdAt: EARLIER }),
    listConnections: MEMBER_PAGE,
    listContacts: MEMBER_PAGE,
    listDecisions: toPage({
        ...REPORT_CASE,
        action: 'ban',
        moderator: MODERATOR,
        createdAt: EARLIER,
    }),
    listExplorePosts: POST_PAGE,
    listFolders: toPage({
        id: 'legs',
        name: 'Leg ideas',
        postCount: 3,
        cover: toFolderCover(PHOTO_POST),
    }),
    listGymPosts: POST_PAGE,
    listHiddenPosts: POST_PAGE,
    // Home is mounted under every other screen, so only one account pays for a full feed.
    listHomePosts: (userId) => (userId === FRIEND.id ? POST_PAGE : toPage()),
    listMatches: toPage({ id: 'match', member: FRIEND, card: CARD, createdAt: EARLIER }),
    listMemberPosts: POST_PAGE,
    listNearbyMembers: toPage({ ...FRIEND, band: 'under1' }),
    listOwnCollaborations: toPage({ ...FRIEND, collaborationState: 'received' }),
    listReels: toPage(REEL),
    listSavedPosts: POST_PAGE,
    listStoryViewers: toPage({ ...FRIEND, viewedAt: EARLIER }),
    listTrainers: MEMBER_PAGE,
    listTrainingNow: { ...toPage({ ...FRIEND, ...CHECK_IN }), totalCount: 1 },
    listTrayStories: toPage(...STORIES),
    openViewOnce: { dataUri: 'data:image/webp;base64,AAAA', sender: FRIEND },
    savePosition: {},
    searchGyms: toPage(GYM),
    suggestAccounts: toPage({ ...FRIEND, isFromHomeGym: true }),
};
