/** Throws unless `homeGymId` is the id of an active gym account. */
import UserError from '../domain/UserError.js';
import loadRecord from '../runtime/loadRecord.js';

export default async function requireGym(homeGymId) {
    const profile = await loadRecord('profiles', homeGymId);
    if (profile?.type !== 'gym' || profile.status !== 'active') {
        throw new UserError('That gym is no longer on Liftfolk.', { field: 'homeGymId' });
    }
}
