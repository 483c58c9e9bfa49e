/** The limits of chat, and the schemas that its forms and the server share. */
import * as z from 'zod';
import { createTextSchema, idSchema } from './commonSchemas.js';

export const MAX_MESSAGE_GRAPHEMES = 2000;
export const MAX_GROUP_NAME_GRAPHEMES = 40;
export const MAX_GROUP_MEMBERS = 50;
export const MAX_VOICE_NOTE_SEC = 300;
export const REACTION_EMOJIS = ['💪', '❤️', '🔥', '😂', '😮', '👍'];

export const GROUP_FULL_MESSAGE = `A group can have up to ${MAX_GROUP_MEMBERS} members.`;
export const CHAT_UNAVAILABLE_MESSAGE = 'This chat is no longer available.';

export const messageBodySchema = createTextSchema({ maxGraphemes: MAX_MESSAGE_GRAPHEMES });

export const groupNameSchema = createTextSchema({
    maxGraphemes: MAX_GROUP_NAME_GRAPHEMES,
    requiredMessage: 'Give the group a name.',
});

export const addedMemberIdsSchema = z
    .array(idSchema)
    .min(1, 'Choose at least one person.')
    .max(MAX_GROUP_MEMBERS - 1, GROUP_FULL_MESSAGE);
