/**
 * The sections of a member's export. A document that concerns another member lists the fields that
 * may be exported, so that a field added later is private by default.
 *
 * toEntry      `(record, context)` returns what is exported, or null to leave the record out.
 * getMemberId  Returns the id of another member, whose handle is added to the entry.
 */
import { mapValues, omit, pick } from 'es-toolkit';
import { getCellCenter } from '../domain/grid.js';

const INTERNAL_FIELDS = ['v', 'countedAt', 'searchPrefixes'];

const omitFields = (...fields) => ({
    toEntry: (record) => omit(record, [...INTERNAL_FIELDS, ...fields]),
});
const pickFields = (...fields) => ({ toEntry: (record) => pick(record, fields) });
const pickWithHandle = (memberField, ...fields) => ({
    ...pickFields(...fields),
    getMemberId: (record) => record[memberField],
});

const SECTIONS = {
    account: omitFields('lookupToken'),
    profile: omitFields(),
    gym: omitFields(),
    devices: pickFields('updatedAt'),
    media: {
        toEntry: ({ id, kind }, { services }) => ({
            id,
            kind,
            url: services.mediaStore.getUrl(id),
        }),
    },

    posts: omitFields('isHiddenByGym', 'collaborator'),
    tags: { toEntry: ({ id }) => ({ postId: id }) },
    comments: pickFields('id', 'postId', 'text', 'createdAt'),
    likes: pickFields('postId', 'createdAt'),
    storyViews: pickFields('postId', 'createdAt'),
    saveFolders: pickFields('id', 'name', 'createdAt'),
    savedItems: pickFields('postId', 'folderId', 'createdAt'),
    streak: omitFields('recentChallenges'),
    challenges: omitFields(),

    following: pickWithHandle('targetId', 'status', 'createdAt'),
    followers: pickWithHandle('followerId', 'status', 'createdAt'),
    // A block with a displayName was made from a dating card, or of a hidden profile.
    blocks: {
        ...pickFields('displayName', 'createdAt'),
        getMemberId: ({ displayName, blockedId }) => (displayName ? null : blockedId),
    },
    activity: {
        toEntry: (activity) =>
            activity.isListed ? pick(activity, ['kind', 'postId', 'isUnread', 'createdAt']) : null,
    },

    chats: pickFields('conversationId', 'kind', 'name', 'isMuted', 'isRequest'),
    chatVisits: pickFields('conversationId', 'heartbeatAt', 'readAt'),
    messages: pickFields(
        'id',
        'conversationId',
        'kind',
        'event',
        'body',
        'media',
        'postId',
        'replyToId',
        'viewOnce',
        'vanish',
        'createdAt',
    ),
    reactions: {
        toEntry: ({ id, reactions }, { viewer }) => ({
            messageId: id,
            emoji: reactions[viewer.id],
        }),
    },
    viewOnceOpens: { toEntry: ({ id }) => ({ messageId: id }) },

    datingProfile: omitFields(),
    swipes: pickFields('action', 'createdAt'),
    matches: pickFields('state', 'conversationId', 'createdAt'),

    location: { toEntry: ({ cell }) => ({ gridCellCenter: getCellCenter(cell) }) },
    checkIns: omitFields(),
    checkInTotals: pickFields('date', 'count'),
    gymCollaborations: pickWithHandle('gymId', 'status', 'createdAt'),
    creatorCollaborations: pickWithHandle('creatorId', 'status', 'createdAt'),
    removedByGyms: pickWithHandle('gymId', 'expiresAt'),
    removedTrainers: pickWithHandle('trainerId', 'expiresAt'),

    reports: pickFields('targetType', 'reason', 'details', 'state', 'createdAt'),
    moderationDecisions: {
        toEntry: (decision) =>
            decision.isDisclosed
                ? pick(decision, ['action', 'reason', 'isUndone', 'createdAt'])
                : null,
    },
};

export default mapValues(SECTIONS, (section, name) => ({ ...section, name }));
