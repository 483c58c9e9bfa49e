/** Saves Edit Profile. `photo` is the current photo reference, a prepared photo, or null. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';
import uploadPhoto from '../media/uploadPhoto.js';

async function buildPhotoChange(photo) {
    if (photo === null) return { photo: null };
    return photo.uri ? { photo: await uploadPhoto(photo) } : {};
}

export default async function updateProfile({ photo, ...fields }) {
    await callAction('accounts', 'updateProfile', {
        ...fields,
        ...(await buildPhotoChange(photo)),
    });
    // Cached posts and comments carry their author's name and photo.
    queryClient.invalidateQueries();
}
