/** Saves the caller's Dating Profile, and removes the photos that it no longer uses. */
import { uniqBy } from 'es-toolkit/array';
import { photoSchema } from '../domain/commonSchemas.js';
import { GYM_ACCOUNT_MESSAGE } from '../domain/dating.js';
import { createDatingProfileSchema } from '../domain/datingSchemas.js';
import { HOUR_MS } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import attachMedia from '../media/attachMedia.js';
import listPhotoFiles from '../media/listPhotoFiles.js';
import removeReplacedPhotos from '../media/removeReplacedPhotos.js';
import updateDatingProfile from './updateDatingProfile.js';

async function saveDatingProfile(fields, context) {
    const { viewer } = context;
    if (viewer.type === 'gym') {
        throw new UserError(GYM_ACCOUNT_MESSAGE, { code: 'permission-denied' });
    }

    const parentPath = `datingProfiles/${viewer.id}`;
    const photos = uniqBy(fields.photos, (photo) => photo.id);
    const files = photos.flatMap(listPhotoFiles);
    await attachMedia({ files, ownerId: viewer.id, parentPath }, context);
    const changes = { ...fields, photos };
    const { previousPhotos } = await updateDatingProfile(viewer.id, changes, { canCreate: true });
    await removeReplacedPhotos(previousPhotos, photos, context);
}

export default {
    schema: createDatingProfileSchema(photoSchema),
    rateLimit: { limit: 30, windowMs: HOUR_MS },
    handler: saveDatingProfile,
};
