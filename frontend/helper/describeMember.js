/** Returns the line under a member's name: their handle, and their type unless it is the default. */
import joinLabels from './joinLabels.js';

export const ACCOUNT_TYPE_BADGES = { trainer: 'Trainer', gym: 'Gym' };

export default function describeMember({ handle, type }) {
    return joinLabels(ACCOUNT_TYPE_BADGES[type], `@${handle}`);
}
