/** The name and cover of a Saved folder. */
export const MAX_FOLDER_NAME_GRAPHEMES = 40;

/** A transformation is shown by its after photo, and any other post by its first item. */
export function toFolderCover({ id, type, media }) {
    return { postId: id, item: media[type === 'transformation' ? 1 : 0] };
}
