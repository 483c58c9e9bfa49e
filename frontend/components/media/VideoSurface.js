/** Drives one expo-video player from props. VideoPlayer adds the poster, spinner and errors. */
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/time.js';
import videoPlayback from '../../helper/videoPlayback.js';

const PROGRESS_INTERVAL_SEC = 0.1;
const END_PREVIEW_SEC = 1;

function seekTo(player, timeSec) {
    player.currentTime = timeSec;
}

function configurePlayer(player, { isMuted, isLooping }) {
    player.muted = isMuted;
    player.loop = isLooping;
    // A post's music and the member's own playlist both keep playing.
    player.audioMixingMode = 'mixWithOthers';
}

export default function VideoSurface({
    uri,
    isPlaying,
    isMuted = false,
    isLooping = true,
    range,
    onStatusChange,
    onFirstFrame,
    onProgress,
    onEnd,
}) {
    const viewRef = useRef(null);
    const player = useVideoPlayer({ uri, useCaching: uri.startsWith('http') });
    const { startSec, endSec } = range ?? {};
    const previousStartSecRef = useRef(null);

    useEventListener(player, 'statusChange', ({ status }) => onStatusChange(status));
    useEventListener(player, 'playToEnd', () => onEnd?.());
    useEffect(() => configurePlayer(player, { isMuted, isLooping }), [player, isMuted, isLooping]);

    // Previews whichever end of the range has moved.
    useEffect(() => {
        if (startSec === undefined) return;
        const hasStartMoved = startSec !== previousStartSecRef.current;
        previousStartSecRef.current = startSec;
        seekTo(player, hasStartMoved ? startSec : Math.max(startSec, endSec - END_PREVIEW_SEC));
    }, [player, startSec, endSec]);

    const trackProgress = useEffectEvent(() => {
        const currentSec = player.currentTime;
        const nextSec = currentSec + PROGRESS_INTERVAL_SEC;
        if (range && (nextSec < startSec || nextSec > endSec)) seekTo(player, startSec);
        if (player.duration > 0) onProgress?.({ currentSec, durationSec: player.duration });
    });

    useEffect(() => {
        if (!isPlaying) {
            player.pause();
            return undefined;
        }
        videoPlayback.play(player, viewRef.current);
        const timer = setInterval(() => trackProgress(), PROGRESS_INTERVAL_SEC * SECOND_MS);
        return () => clearInterval(timer);
    }, [player, isPlaying]);

    function reportFirstFrame() {
        if (viewRef.current) onFirstFrame(videoPlayback.hasPicture(viewRef.current));
    }

    return (
        <VideoView
            ref={viewRef}
            player={player}
            contentFit="cover"
            nativeControls={false}
            allowsVideoFrameAnalysis={false}
            playsInline
            // Android cannot clip or overlap its default surface.
            surfaceType="textureView"
            style={styles.video}
            onFirstFrameRender={reportFirstFrame}
        />
    );
}

const styles = StyleSheet.create({
    video: { width: '100%', height: '100%' },
});
