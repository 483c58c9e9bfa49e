/** Saves Edit Profile, and releases the handle and photo that it replaces. */
import { profileEditSchema } from '../domain/accountSchemas.js';
import { buildSearchPrefixes } from '../domain/searchTerms.js';
import { HOUR_MS } from '../domain/time.js';
import removeReplacedPhotos from '../media/removeReplacedPhotos.js';
import buildProfilePrefixes from '../profiles/buildProfilePrefixes.js';
import { db } from '../runtime/firebase.js';
import attachProfilePhoto from './attachProfilePhoto.js';
import claimHandle from './claimHandle.js';
import getHandleRef from './getHandleRef.js';
import requireGym from './requireGym.js';

async function updateProfile({ handle, name, bio, photo, homeGymId }, context) {
    const { viewer, now } = context;
    const isGym = viewer.type === 'gym';
    const hasPhotoChanged = photo !== undefined;
    const profileRef = db.doc(`profiles/${viewer.id}`);
    if (photo) await attachProfilePhoto(photo, context);

    const previousPhoto = await db.runTransaction(async (transaction) => {
        const previous = (await transaction.get(profileRef)).data();
        if (homeGymId && homeGymId !== previous.homeGymId) await requireGym(homeGymId);
        if (handle !== previous.handle) {
            await claimHandle(transaction, handle, viewer.id);
            transaction.delete(getHandleRef(previous.handle));
        }
        if (isGym && name !== previous.name) {
            const searchPrefixes = buildSearchPrefixes(name);
            transaction.update(db.doc(`gyms/${viewer.id}`), { name, searchPrefixes });
        }
        // Dating reads this time: see isWithheldAfterGymChange.
        if (!isGym && homeGymId !== previous.homeGymId) {
            transaction.update(db.doc(`users/${viewer.id}`), { homeGymChangedAt: new Date(now) });
        }
        transaction.update(profileRef, {
            handle,
            name,
            bio,
            photo: hasPhotoChanged ? photo : previous.photo,
            homeGymId: isGym ? viewer.id : homeGymId,
            searchPrefixes: buildProfilePrefixes({ ...previous, handle, name }),
        });
        return previous.photo;
    });
    if (hasPhotoChanged) await removeReplacedPhotos([previousPhoto], [photo], context);
}

export default {
    schema: profileEditSchema,
    rateLimit: { limit: 30, windowMs: HOUR_MS },
    handler: updateProfile,
};
