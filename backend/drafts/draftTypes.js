/** What each type of post is made from, and the shape that its media is cropped to. */
import {
    CARD_ASPECT_RATIO,
    createCrop,
    FULL_SCREEN_ASPECT_RATIO,
} from '../../functions/domain/crop.js';
import { MAX_PHOTOS_PER_POST } from '../../functions/domain/postSchemas.js';

/** Each draft keeps a copy of its source files on the phone. */
export const MAX_DRAFTS = 10;

export const TRANSFORMATION_SLOTS = ['before', 'after', 'highlight'];

export const DRAFT_TYPES = {
    photo: { kinds: ['image'], maxCount: MAX_PHOTOS_PER_POST, aspectRatio: CARD_ASPECT_RATIO },
    reel: { kinds: ['video'], maxCount: 1, aspectRatio: FULL_SCREEN_ASPECT_RATIO },
    story: { kinds: ['image', 'video'], maxCount: 1, aspectRatio: FULL_SCREEN_ASPECT_RATIO },
    transformation: { kinds: ['image', 'video'], maxCount: 2, aspectRatio: CARD_ASPECT_RATIO },
};

/** Whether a draft of `type` can start from these picked items. */
export function acceptsItems(type, items) {
    const { kinds, maxCount } = DRAFT_TYPES[type];
    return items.length <= maxCount && items.every(({ kind }) => kinds.includes(kind));
}

export function resetCrop(item, type) {
    return { ...item, crop: createCrop(item, DRAFT_TYPES[type].aspectRatio) };
}

/** Returns the changes that make a new draft one of `type`. */
export function applyDraftType(draft, type) {
    const items = draft.items.map((item, index) => {
        const slot = item.kind === 'video' ? 'highlight' : TRANSFORMATION_SLOTS[index];
        return { ...resetCrop(item, type), ...(type === 'transformation' && { slot }) };
    });
    return { type, items };
}
