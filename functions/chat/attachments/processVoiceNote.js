/** Converts an uploaded recording to mono AAC without metadata, which every platform plays. */
import { join } from 'node:path';
import { MAX_VOICE_NOTE_SEC } from '../../domain/chatSchemas.js';
import UserError from '../../domain/UserError.js';
import attachMedia from '../../media/attachMedia.js';
import verifyUpload from '../../media/verifyUpload.js';
import { probeMediaFile, runFfmpeg } from '../../video/ffmpeg.js';
import withTemporaryDirectory from '../../video/withTemporaryDirectory.js';

const MAX_RECORDING_BYTES = 10_000_000;
/** A recorder stops slightly after it is told to. */
const MAX_DURATION_SEC = MAX_VOICE_NOTE_SEC + 2;
const INPUT_OPTIONS = {
    formats: ['mov', 'matroska', 'ogg'],
    unreadableMessage: "We couldn't read that recording. Record it again.",
};
const OUTPUT_ARGUMENTS = [
    ['-map', '0:a:0'],
    ['-map_metadata', '-1'],
    ['-t', String(MAX_DURATION_SEC + 1)],
    ['-ac', '1'],
    ['-c:a', 'aac'],
    ['-aac_coder', 'fast'],
    ['-b:a', '64k'],
    ['-movflags', '+faststart'],
].flat();

const toAudioFile = (id) => ({ id, kind: 'audio', maxBytes: MAX_RECORDING_BYTES });

/** Attaches both the upload and the converted file to `parentPath`. Returns the converted one. */
export default async function processVoiceNote(uploadId, { ownerId, parentPath }, context) {
    const { mediaStore } = context.services;
    await verifyUpload(toAudioFile(uploadId), ownerId, context);

    return withTemporaryDirectory(async (directory) => {
        const sourcePath = join(directory, 'upload');
        const outputPath = join(directory, 'voice.m4a');
        await mediaStore.download(uploadId, sourcePath);
        await runFfmpeg({ ...INPUT_OPTIONS, path: sourcePath }, [...OUTPUT_ARGUMENTS, outputPath]);

        const { durationSec } = await probeMediaFile({ ...INPUT_OPTIONS, path: outputPath });
        if (!durationSec) throw new UserError(INPUT_OPTIONS.unreadableMessage);
        if (durationSec > MAX_DURATION_SEC) {
            throw new UserError(
                `A voice note can be up to ${MAX_VOICE_NOTE_SEC / 60} minutes long.`,
            );
        }

        const metadata = { ownerId, kind: 'audio', contentType: 'audio/mp4' };
        const { id } = await mediaStore.upload(outputPath, metadata);
        await attachMedia({ files: [uploadId, id].map(toAudioFile), ownerId, parentPath }, context);
        return { id, durationSec: Math.min(durationSec, MAX_VOICE_NOTE_SEC) };
    });
}
