/** Returns the line under a member's name: their type, their handle and a trainer's specialties. */
import joinLabels from './joinLabels.js';

export const ACCOUNT_TYPE_BADGES = { trainer: 'Trainer', gym: 'Gym' };

export default function describeMember({ handle, type, specialties = [] }) {
    return joinLabels(ACCOUNT_TYPE_BADGES[type], `@${handle}`, ...specialties);
}
