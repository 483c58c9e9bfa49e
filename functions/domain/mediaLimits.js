/** Size limits of photos. A source is the file that a member picks, before it is prepared. */
export const MAX_PHOTO_BYTES = 250_000;
export const MAX_THUMBNAIL_BYTES = 40_000;

export const MAX_SOURCE_PHOTO_MEGABYTES = 120;
export const MAX_SOURCE_PHOTO_MEGAPIXELS = 210;
