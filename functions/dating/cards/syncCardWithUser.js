/** Trigger: removes the position from the card of a member who was banned or deleted. */
import updateDatingProfile from '../updateDatingProfile.js';

export default async function syncCardWithUser({ id, before, after }) {
    if (before?.status === 'active' && after?.status !== 'active') await updateDatingProfile(id);
}
