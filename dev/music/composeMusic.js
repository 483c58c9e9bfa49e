/** Writes every loop to assets/music as AAC. Run it with `node dev/music/composeMusic.js`. */
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { MUSIC_TRACKS } from '../../functions/domain/musicTracks.js';
import { SAMPLE_RATE } from './instruments.js';
import renderScore from './renderScore.js';
import scores from './scores.js';

const INPUT_ARGUMENTS = `-v error -y -f f32le -ar ${SAMPLE_RATE} -ac 2 -i pipe:0`.split(' ');
const OUTPUT_ARGUMENTS =
    `-c:a aac -b:a 64k -bitexact -movie_timescale ${SAMPLE_RATE} -movflags +faststart`.split(' ');

for (const [trackId, { bpm }] of Object.entries(MUSIC_TRACKS)) {
    const outputPath = fileURLToPath(new URL(`../../assets/music/${trackId}.m4a`, import.meta.url));
    execFileSync(
        process.env.FFMPEG_PATH ?? 'ffmpeg',
        [...INPUT_ARGUMENTS, ...OUTPUT_ARGUMENTS, outputPath],
        {
            input: renderScore(scores[trackId], bpm),
        },
    );
    console.log(`Wrote ${outputPath}`);
}
