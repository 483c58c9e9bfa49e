/** Reads a gym. Throws if it does not exist or its account is hidden from the viewer. */
import UserError from '../domain/UserError.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function requireVisibleGym(gymId, viewer) {
    const [gym, profiles] = await Promise.all([
        loadRecord('gyms', gymId),
        loadVisibleProfiles([gymId], viewer),
    ]);
    if (!gym || !profiles.has(gymId)) {
        throw new UserError('This gym is unavailable.', { code: 'not-found' });
    }
    return gym;
}
