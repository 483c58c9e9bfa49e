/** One-line descriptions of messages, for the Inbox, quotes, notices and pushes. */
import { pick } from 'es-toolkit';
import toExcerpt from './toExcerpt.js';

const MAX_PREVIEW_GRAPHEMES = 120;
const PREVIEW_FIELDS = ['senderId', 'kind', 'viewOnce', 'deletedAt', 'event', 'subjectIds'];

const NOTICE_TEXTS = {
    created: () => 'created the group',
    renamed: ({ body }) => `renamed the group to “${body}”`,
    added: ({ subjectIds }, inboxEntry) =>
        `added ${joinNames(subjectIds.map((id) => getSubjectName(id, inboxEntry)))}`,
    left: () => 'left the group',
    vanishOn: () => 'turned on vanish mode',
    vanishOff: () => 'turned off vanish mode',
};

const KIND_TEXTS = {
    text: ({ body }) => body,
    media: ({ body, viewOnce }) => (viewOnce ? 'Photo · view once' : prefixBody('Photo', body)),
    voice: () => 'Voice note',
    reel_share: ({ body }) => prefixBody('Shared a post', body),
    story_reply: ({ body }) => prefixBody('Story reply', body),
    vanishing: () => 'Vanishing message',
    notice: (notice, inboxEntry) =>
        `${getSenderName(notice.senderId, inboxEntry)} ${NOTICE_TEXTS[notice.event](notice, inboxEntry)}`,
};

function prefixBody(label, body) {
    return body ? `${label} · ${body}` : label;
}

function getSubjectName(userId, inboxEntry) {
    if (userId === inboxEntry.userId) return 'you';
    return findParticipant(userId, inboxEntry)?.name ?? 'someone';
}

export function joinNames(names) {
    return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

export function findParticipant(userId, { members, formerMembers }) {
    return [...members, ...formerMembers].find(({ id }) => id === userId);
}

export function getSenderName(userId, inboxEntry) {
    if (userId === inboxEntry.userId) return 'You';
    return findParticipant(userId, inboxEntry)?.name ?? 'Someone';
}

/** Reduces a message to what describeMessage needs. A vanishing message's content is left out. */
export function toMessagePreview(message) {
    const preview = pick(message, PREVIEW_FIELDS);
    if (message.vanish) return { ...preview, kind: 'vanishing' };
    return { ...preview, body: toExcerpt(message.body, MAX_PREVIEW_GRAPHEMES) };
}

export function describeMessage(message, inboxEntry) {
    return message.deletedAt ? 'Message unsent' : KIND_TEXTS[message.kind](message, inboxEntry);
}
