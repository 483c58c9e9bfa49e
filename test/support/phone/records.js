/** Members, posts and messages in the shapes that the server sends. */
import { capitalize } from 'es-toolkit/string';
import { applyDraftType } from '../../../backend/drafts/draftTypes.js';
import { buildMessage } from '../../../functions/domain/chat.js';
import { EMPTY_RECIPE } from '../../../functions/domain/recipeSchemas.js';
import { HOUR_MS, DAY_MS } from '../../../functions/domain/time.js';

export const NOW = Date.parse('2026-03-10T12:00:00Z');
export const EARLIER = NOW - HOUR_MS;

export const PHOTO = { id: 'photo', thumbnailId: 'thumbnail', width: 1080, height: 1350 };

function buildMember(id, type = 'member') {
    return {
        id,
        handle: id,
        name: `${capitalize(id)} Stone`,
        type,
        photo: PHOTO,
        isPrivate: false,
    };
}

export const SELF = buildMember('sam');
export const FRIEND = buildMember('ana', 'trainer');
export const GYM = buildMember('forge', 'gym');
export const MODERATOR = buildMember('mo');

const TEXT = { text: 'New PR', x: 0.5, y: 0.4, size: 0.08, colorId: 'white', hasBackground: true };
const IMAGE = {
    ...PHOTO,
    kind: 'image',
    recipe: { ...EMPTY_RECIPE, filterId: 'noir', texts: [TEXT] },
};
const VIDEO = {
    ...PHOTO,
    id: 'video',
    posterId: 'poster',
    kind: 'video',
    durationSec: 20,
    recipe: { ...EMPTY_RECIPE, filterId: 'gold' },
};
export const MEDIA = [IMAGE, VIDEO];

// Counts are 0 and some texts are empty, because `0 && <View />` renders a bare string.
function buildPost(type, media, fields) {
    return {
        id: type,
        type,
        media,
        authorId: FRIEND.id,
        author: FRIEND,
        state: 'published',
        caption: '',
        category: null,
        gymId: null,
        taggedUserIds: [],
        musicTrackId: null,
        likeCount: 0,
        commentCount: 0,
        isLiked: false,
        savedFolderId: null,
        publishedAt: EARLIER,
        ...fields,
    };
}

export const PHOTO_POST = buildPost('photo', [IMAGE, { ...IMAGE, id: 'second' }], {
    caption: 'Leg day',
    category: 'legs',
    gymId: GYM.id,
    gymName: GYM.name,
    collaborator: GYM,
    taggedUserIds: [SELF.id],
});
export const REEL = buildPost('reel', [VIDEO], { musicTrackId: 'warm-up' });
export const TRANSFORMATION = buildPost('transformation', [
    { ...IMAGE, date: '2025-01-01' },
    { ...IMAGE, id: 'after', date: '2026-01-01' },
    VIDEO,
]);
export const STORIES = [FRIEND, SELF].map((author) =>
    buildPost('story', [IMAGE], {
        id: `story-${author.id}`,
        authorId: author.id,
        author,
        expiresAt: EARLIER + DAY_MS,
        isSeen: false,
        viewCount: 0,
    }),
);

export const MESSAGES = [
    { kind: 'notice', event: 'created' },
    { body: 'Squats at six?', reactions: { [SELF.id]: '💪' } },
    { body: 'See you there', senderId: SELF.id, replyToId: 'message1' },
    { kind: 'media', media: PHOTO },
    { kind: 'media', viewOnce: true },
    { kind: 'voice', media: { id: 'voice', durationSec: 4, waveform: [0, 5, 9] } },
    { kind: 'reel_share', postId: REEL.id },
].map((fields, index) =>
    buildMessage({
        id: `message${index}`,
        conversationId: 'crew',
        senderId: FRIEND.id,
        createdAt: EARLIER + index,
        ...fields,
    }),
);

/** Returns a draft of SELF's, with its type as its id, as the draft store holds it. */
function buildDraft(type, items) {
    const uris = { source: 'file:///source', still: 'file:///still', thumbnail: 'file:///small' };
    const video = { keyFrameTimesSec: [0, 10], hasAudio: true, trim: { startSec: 0, endSec: 20 } };
    const draft = {
        id: type,
        userId: SELF.id,
        items: items.map((item) => ({
            ...item,
            ...(item.kind === 'video' && video),
            files: {},
            uris,
        })),
        caption: '',
        category: null,
        gym: null,
        taggedMembers: [],
        musicTrackId: null,
        beforeDate: '',
        afterDate: '',
        updatedAt: EARLIER,
    };
    return { ...draft, ...applyDraftType(draft, type) };
}

export const DRAFTS = [
    buildDraft('photo', [IMAGE]),
    buildDraft('reel', [VIDEO]),
    buildDraft('transformation', MEDIA),
];
