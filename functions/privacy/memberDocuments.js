/**
 * Every place where Firestore holds a member's id. Export and deletion are driven by this table,
 * and the purge runs its rows in order. A row matches the documents whose `field` is the id.
 *
 * isArray  Whether `field` is a list of ids.
 * purge    `(query, userId, context)`. It must be safe to rerun. The default deletes the matches.
 * export   What the member's export holds of the matches: a section of exportSections.js.
 */
import { FieldPath } from 'firebase-admin/firestore';
import { NO_COLLABORATOR } from '../gyms/collaborations/resolveCollaborator.js';
import { db } from '../runtime/firebase.js';
import sections from './exportSections.js';
import {
    removeFromConversation,
    removeFromNotice,
    removeReaction,
    removeView,
} from './purgeChat.js';
import {
    closeVisit,
    forEachMatch,
    keepMatches,
    removeFile,
    removeFromArray,
    setFields,
} from './purgeSteps.js';

const ID = FieldPath.documentId();

/** These hold no member's id. The first two are keyed by a hash and expire by a TTL policy. */
export const ANONYMOUS_COLLECTIONS = [
    'codes',
    'rateLimits',
    'deletedAccounts',
    'reportedFiles',
    'sweepCursors',
];

const createRow = (collection, field, options) => ({ collection, field, ...options });
const createArrayRow = (collection, field, options) =>
    createRow(collection, field, { isArray: true, purge: removeFromArray(field), ...options });

export const MEMBER_DOCUMENTS = [
    createRow('posts', 'authorId', { export: sections.posts }),
    createArrayRow('posts', 'taggedUserIds', { export: sections.tags }),
    createArrayRow('posts', 'collaboratorIds', {
        purge: setFields(NO_COLLABORATOR),
    }),
    createRow('comments', 'userId', { export: sections.comments }),
    createRow('likes', 'userId', { export: sections.likes }),
    createRow('storyViews', 'userId', { export: sections.storyViews }),
    createRow('savedItems', 'userId', { export: sections.savedItems }),
    createRow('saveFolders', 'userId', { export: sections.saveFolders }),
    createRow('writeReceipts', 'userId'),
    createRow('exploreEntries', 'authorId'),
    createRow('fanOutJobs', 'authorId'),
    createRow('timelineEntries', 'authorId'),
    createRow('timelineEntries', 'userId'),
    createRow('streaks', ID, { export: sections.streak }),
    createRow('challenges', 'userId', { export: sections.challenges }),

    // Messages come before conversations, whose previews are rebuilt from what remains.
    createRow('messages', 'senderId', { export: sections.messages }),
    createArrayRow('messages', 'reactorIds', {
        purge: forEachMatch(removeReaction),
        export: sections.reactions,
    }),
    createArrayRow('messages', 'viewedBy', {
        purge: forEachMatch(removeView),
        export: sections.viewOnceOpens,
    }),
    createArrayRow('messages', 'subjectIds', { purge: forEachMatch(removeFromNotice) }),
    createArrayRow('conversations', 'participantIds', {
        purge: forEachMatch(removeFromConversation),
    }),
    createRow('inboxEntries', 'userId', { export: sections.chats }),
    createRow('presences', 'userId', { export: sections.chatVisits }),
    createRow('messageAttachments', 'senderId'),

    createRow('follows', 'followerId', { export: sections.following }),
    createRow('follows', 'targetId', { export: sections.followers }),
    createRow('blocks', 'blockerId', { export: sections.blocks }),
    createRow('blocks', 'blockedId'),
    createArrayRow('relations', 'blockedIds'),
    createArrayRow('relations', 'pullAuthorIds'),
    createRow('relations', 'userId'),
    createRow('relations', ID),
    createRow('activities', 'userId', { export: sections.activity }),
    createRow('activities', 'actorId'),

    createRow('datingProfiles', ID, { export: sections.datingProfile }),
    createRow('datingCards', ID),
    createRow('swipes', 'fromId', { export: sections.swipes }),
    createRow('swipes', 'toId'),
    createRow('matches', 'userIds', { isArray: true, export: sections.matches }),

    createRow('positions', ID, { export: sections.location }),
    // Closing a check-in also removes its member from the gym's roster.
    createRow('activeCheckIns', ID, { purge: forEachMatch(closeVisit) }),
    createRow('checkIns', 'userId', { export: sections.checkIns }),
    createRow('collaborations', 'creatorId', { export: sections.gymCollaborations }),
    createRow('removedAffiliations', 'trainerId', { export: sections.removedByGyms }),

    // A gym's id is its account's id. Other members keep their posts and their history.
    createRow('posts', 'gymId', { purge: setFields({ gymId: null, gymName: null }) }),
    createRow('profiles', 'homeGymId', { purge: setFields({ homeGymId: null }) }),
    createArrayRow('profiles', 'affiliationGymIds'),
    createRow('activeCheckIns', 'gymId', { purge: forEachMatch(closeVisit) }),
    createRow('gymRosters', ID),
    createRow('checkIns', 'gymId', { purge: setFields({ gymId: null, gymName: 'Deleted gym' }) }),
    createRow('checkInTotals', 'gymId', { export: sections.checkInTotals }),
    createRow('collaborations', 'gymId', { export: sections.creatorCollaborations }),
    createRow('removedAffiliations', 'gymId', { export: sections.removedTrainers }),
    createRow('gyms', ID, { export: sections.gym }),

    // Moderation records outlive the account, until deleteExpiredRecords removes them.
    createRow('reports', 'reporterId', {
        purge: setFields({ reporterId: null }),
        export: sections.reports,
    }),
    createRow('reports', 'targetUserId', { purge: keepMatches }),
    createRow('moderationCases', 'targetUserId', { purge: keepMatches }),
    createRow('moderationDecisions', 'targetUserId', {
        purge: setFields({ changes: [] }),
        export: sections.moderationDecisions,
    }),
    createRow('moderationDecisions', 'moderatorId', { purge: setFields({ moderatorId: null }) }),
    createRow('moderationDecisions', 'undoneById', { purge: setFields({ undoneById: null }) }),

    createRow('media', 'ownerId', { purge: forEachMatch(removeFile), export: sections.media }),
    createRow('pushTokens', 'userId', { export: sections.devices }),
    createRow('passwords', ID),
    createRow('profiles', ID, { export: sections.profile }),
    createRow('handles', 'userId'),
    createRow('users', ID, { export: sections.account }),
    // The sweep deletes the job after the final pass.
    createRow('deletionJobs', ID, { purge: keepMatches }),
];

export function queryMemberDocuments({ collection, field, isArray }, userId) {
    return db.collection(collection).where(field, isArray ? 'array-contains' : '==', userId);
}
