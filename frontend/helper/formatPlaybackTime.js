/** Formats a position in a recording as "m:ss". */
export default function formatPlaybackTime(timeSec) {
    const totalSec = Math.round(timeSec);
    return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}
