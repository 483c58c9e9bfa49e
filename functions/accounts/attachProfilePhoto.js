/** Binds a photo to the caller's profile, after checking that the caller uploaded it. */
import attachMedia from '../media/attachMedia.js';
import listPhotoFiles from '../media/listPhotoFiles.js';

export default function attachProfilePhoto(photo, context) {
    const ownerId = context.viewer.id;
    const files = listPhotoFiles(photo);
    return attachMedia({ files, ownerId, parentPath: `profiles/${ownerId}` }, context);
}
