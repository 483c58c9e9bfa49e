/** Limits on a picked video, and on the trimmed clip that is uploaded. */
export const MAX_VIDEO_SEC = 60;
export const MAX_SOURCE_VIDEO_MINUTES = 30;
export const MAX_SOURCE_VIDEO_GB = 16;

/** A minute of 4K at 60 fps is about 440 MB, and a minute of 8K about 600 MB. */
export const MAX_CLIP_MB = 800;
export const MAX_CLIP_BYTES = MAX_CLIP_MB * 1e6;

export const VIDEO_TOO_LONG_MESSAGE = `Trim the video to ${MAX_VIDEO_SEC} seconds or less.`;
export const NOT_A_VIDEO_MESSAGE =
    "That file isn't a video we can read. Choose an MP4, MOV or WebM video.";
