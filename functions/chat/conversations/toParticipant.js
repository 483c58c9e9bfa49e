/** Reduces a profile to the copy that a conversation keeps. */
export default function toParticipant({ id, handle, name, type, photo, status }) {
    return {
        id,
        handle,
        name,
        type,
        photo: photo ? { thumbnailId: photo.thumbnailId } : null,
        isActive: status === 'active',
    };
}
