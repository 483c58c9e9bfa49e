/** Completes sign-up: claims the handle, creates the public profile and activates the member. */
import { profileSetupSchema } from '../domain/accountSchemas.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { buildSearchPrefixes } from '../domain/searchTerms.js';
import createGym from '../gyms/createGym.js';
import { db } from '../runtime/firebase.js';
import attachProfilePhoto from './attachProfilePhoto.js';
import claimHandle from './claimHandle.js';
import requireGym from './requireGym.js';

async function createProfile({ handle, name, type, photo, homeGymId, gym }, context) {
    const { viewer, now } = context;
    if (viewer.status === 'active') return;

    const userRef = db.doc(`users/${viewer.id}`);
    const profileRef = db.doc(`profiles/${viewer.id}`);
    if (homeGymId) await requireGym(homeGymId);
    if (photo) await attachProfilePhoto(photo, context);

    await db.runTransaction(async (transaction) => {
        const user = await transaction.get(userRef);
        if (user.get('status') !== 'onboarding') return;

        await claimHandle(transaction, handle, viewer.id);
        if (type === 'gym') createGym(transaction, gym, context);
        transaction.update(userRef, { status: 'active', type });
        transaction.create(profileRef, {
            v: FORMAT_VERSION,
            handle,
            name,
            type,
            photo,
            bio: '',
            homeGymId: type === 'gym' ? viewer.id : homeGymId,
            isPrivate: false,
            status: 'active',
            followerCount: 0,
            followingCount: 0,
            searchPrefixes: buildSearchPrefixes(handle, name),
            createdAt: new Date(now),
        });
    });
}

export default { schema: profileSetupSchema, access: 'registered', handler: createProfile };
