/** Reduces a profile to the fields that a row, card or comment shows. */
export default function toMemberSummary({ id, handle, name, type, photo, isPrivate }) {
    return { id, handle, name, type, photo, isPrivate };
}
