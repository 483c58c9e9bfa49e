/** Validates a result of the system picker, and reduces it to what the app uses. */
import UserError from '../../functions/domain/UserError.js';
import validatePickedPhoto from './validatePickedPhoto.js';

export default function toPickedAsset(picked, kinds = ['image', 'video']) {
    const kind = picked.type === 'video' ? 'video' : 'image';
    if (!kinds.includes(kind)) {
        throw new UserError(
            kind === 'video'
                ? "That's a video. Choose a photo."
                : "That's a photo. Choose a video.",
        );
    }
    if (kind === 'image') validatePickedPhoto(picked);
    const { uri, width, height, mimeType } = picked;
    return { uri, kind, width, height, mimeType };
}
