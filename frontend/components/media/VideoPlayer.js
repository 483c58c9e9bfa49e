/**
 * A video that fills its parent, showing `posterUri` until its first frame. It also takes
 * VideoSurface's `isMuted`, `isLooping`, `range` (a trim to loop), `onProgress` and `onEnd`.
 */
import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import useIsForeground from '../../hooks/useIsForeground.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import MediaStatus from './MediaStatus.js';
import VideoSurface from './VideoSurface.js';

function getFailureMessage(uri, isOnline) {
    if (!uri.startsWith('http')) {
        return "This video's format can't be previewed here. It will play once it's published.";
    }
    return isOnline ? "This video couldn't load." : 'This video will play when you reconnect.';
}

export default function VideoPlayer({ uri, posterUri, isPlaying, onError, ...surfaceProps }) {
    const isForeground = useIsForeground();
    const isOnline = useIsOnline();
    const [failedUri, setFailedUri] = useState(null);
    const [renderedUri, setRenderedUri] = useState(null);
    const [isBuffering, setIsBuffering] = useState(true);
    const hasFailed = failedUri === uri;
    const hasFrame = renderedUri === uri && !hasFailed;

    useEffect(() => onlineManager.subscribe(() => setFailedUri(null)), []);

    function handleStatusChange(status) {
        setIsBuffering(status === 'loading');
        if (status !== 'error') return;
        setFailedUri(uri);
        onError?.();
    }

    function handleFirstFrame(hasPicture) {
        setIsBuffering(false);
        if (hasPicture) setRenderedUri(uri);
        else setFailedUri(uri);
    }

    return (
        <View style={styles.player}>
            {!hasFailed && (
                <VideoSurface
                    key={uri}
                    {...surfaceProps}
                    uri={uri}
                    isPlaying={isPlaying && isForeground}
                    onStatusChange={handleStatusChange}
                    onFirstFrame={handleFirstFrame}
                />
            )}
            {Boolean(posterUri) && !hasFrame && (
                <Image source={posterUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            )}
            {hasFailed && <MediaStatus message={getFailureMessage(uri, isOnline)} />}
            {!hasFailed && isPlaying && isBuffering && <MediaStatus />}
        </View>
    );
}

const styles = StyleSheet.create({
    player: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
