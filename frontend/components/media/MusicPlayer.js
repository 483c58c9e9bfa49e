/** Plays a post's music while `isActive`, unless the app is muted. `trackId` may be null. */
import { useState } from 'react';
import useIsMuted from '../../hooks/useIsMuted.js';
import MusicLoop from './MusicLoop.js';

export default function MusicPlayer({ trackId, isActive }) {
    const isPlaying = !useIsMuted() && isActive;
    // A list mounts many cards, so a native player is created only once its card has played.
    const [hasPlayed, setHasPlayed] = useState(false);
    if (isPlaying && !hasPlayed) setHasPlayed(true);

    return trackId && hasPlayed ? <MusicLoop trackId={trackId} isPlaying={isPlaying} /> : null;
}
