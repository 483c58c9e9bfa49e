/** Size limits of stored media. */
export const MAX_PHOTO_BYTES = 250_000;
export const MAX_THUMBNAIL_BYTES = 40_000;
