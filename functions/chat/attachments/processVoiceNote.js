/** Converts an uploaded recording to mono AAC without metadata, which every platform plays. */
import { join } from 'node:path';
import { MAX_VOICE_NOTE_SEC } from '../../domain/chatSchemas.js';
import UserError from '../../domain/UserError.js';
import attachMedia from '../../media/attachMedia.js';
import storeFile from '../../media/storeFile.js';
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

const M4A_TYPE = { kind: 'audio', contentType: 'audio/mp4' };

/** Attaches both the upload and the converted file to `owner.parentPath`. Returns the converted one. */
export default async function processVoiceNote(uploadId, owner, context) {
    const files = [{ id: uploadId, kind: 'audio', maxBytes: MAX_RECORDING_BYTES }];
    await attachMedia({ files, ...owner }, context);

    return withTemporaryDirectory(async (directory) => {
        const sourcePath = join(directory, 'upload');
        const outputPath = join(directory, 'voice.m4a');
        await context.services.mediaStore.download(uploadId, sourcePath);
        await runFfmpeg({ ...INPUT_OPTIONS, path: sourcePath }, [...OUTPUT_ARGUMENTS, outputPath]);

        const { durationSec } = await probeMediaFile({ ...INPUT_OPTIONS, path: outputPath });
        if (!durationSec) throw new UserError(INPUT_OPTIONS.unreadableMessage);
        if (durationSec > MAX_DURATION_SEC) {
            throw new UserError(
                `A voice note can be up to ${MAX_VOICE_NOTE_SEC / 60} minutes long.`,
            );
        }

        const id = await storeFile(outputPath, M4A_TYPE, owner, context);
        return { id, durationSec: Math.min(durationSec, MAX_VOICE_NOTE_SEC) };
    });
}
