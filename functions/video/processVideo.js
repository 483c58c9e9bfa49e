/**
 * Turns an uploaded video item into the one that viewers get. The upload and the new files are all
 * attached to `parentPath`; once the item is stored, the caller removes those it does not use.
 */
import { join } from 'node:path';
import { limitAsync } from 'es-toolkit/promise';
import { MAX_PHOTO_BYTES } from '../domain/mediaLimits.js';
import { MAX_CLIP_BYTES } from '../domain/videoLimits.js';
import attachMedia from '../media/attachMedia.js';
import storeFile from '../media/storeFile.js';
import verifyUpload from '../media/verifyUpload.js';
import transcodeVideo from './transcodeVideo.js';
import withTemporaryDirectory from './withTemporaryDirectory.js';

/** A function's temporary directory is held in its memory, and ffmpeg uses every core. */
const MAX_CONCURRENT_TRANSCODES = 1;

const MP4_TYPE = { kind: 'video', contentType: 'video/mp4' };
const JPEG_TYPE = { kind: 'image', contentType: 'image/jpeg' };

function listUploads({ id, thumbnailId }) {
    const video = { id, kind: 'video', maxBytes: MAX_CLIP_BYTES };
    const thumbnail = { id: thumbnailId, kind: 'image', maxBytes: MAX_PHOTO_BYTES };
    return thumbnailId ? [video, thumbnail] : [video];
}

async function processVideo({ crop, ...item }, attachment, context) {
    const uploads = listUploads(item);
    await Promise.all(uploads.map((file) => verifyUpload(file, attachment.ownerId, context)));

    return withTemporaryDirectory(async (outputDirectory) => {
        const sourcePath = join(outputDirectory, 'upload');
        await context.services.mediaStore.download(item.id, sourcePath);
        const output = await transcodeVideo(sourcePath, { crop, outputDirectory });

        // Attached only now, so that a refused upload outlives its post and can be retried.
        await attachMedia({ files: uploads, ...attachment }, context);
        return {
            ...item,
            id: await storeFile(output.videoPath, MP4_TYPE, attachment, context),
            posterId: await storeFile(output.posterPath, JPEG_TYPE, attachment, context),
            thumbnailId: await storeFile(output.thumbnailPath, JPEG_TYPE, attachment, context),
            width: output.width,
            height: output.height,
            durationSec: output.durationSec,
        };
    });
}

export default limitAsync(processVideo, MAX_CONCURRENT_TRANSCODES);
