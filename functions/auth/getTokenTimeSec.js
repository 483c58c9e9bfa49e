/** Returns the time on the scale of Auth's tokens: real seconds, whatever the clock service says. */
import { SECOND_MS } from '../domain/time.js';

export default function getTokenTimeSec() {
    return Math.floor(Date.now() / SECOND_MS);
}
