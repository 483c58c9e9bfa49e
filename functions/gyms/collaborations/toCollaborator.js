/** Reduces a profile to the fields that a collaborative post carries for its byline. */
export default function toCollaborator({ id, handle, type }) {
    return { id, handle, type };
}
