/** Plays a story's photo or video and music, driving `progress`. It records the view once shown. */
import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import markStorySeen from '../../../backend/stories/markStorySeen.js';
import useIsOnline from '../../hooks/useIsOnline.js';
import useStoryTimer from '../../hooks/useStoryTimer.js';
import MediaStatus from '../media/MediaStatus.js';
import MediaView from '../media/MediaView.js';
import MusicPlayer from '../media/MusicPlayer.js';

const PHOTO_DURATION_MS = 5000;
const PHOTO_WITH_MUSIC_DURATION_MS = 10_000;
const FAILURE_MESSAGE = "This story couldn't load.";
const OFFLINE_MESSAGE = 'This story will load when you reconnect.';

/** @param playback The result of usePlaybackProgress. */
export default function StoryMedia({ story, playback, isPlaying, onEnd }) {
    const [isLoaded, setIsLoaded] = useState(false);
    const [hasFailed, setHasFailed] = useState(false);
    const isOnline = useIsOnline();
    const [item] = story.media;
    const isPhotoPending = item.kind === 'image' && !isLoaded;
    const needsConnection = isPhotoPending && !isOnline;

    useStoryTimer({
        progress: playback.progress,
        durationMs: story.musicTrackId ? PHOTO_WITH_MUSIC_DURATION_MS : PHOTO_DURATION_MS,
        isRunning: item.kind === 'image' && isLoaded && isPlaying,
        onEnd,
    });

    function handleLoad() {
        if (isLoaded) return;
        setIsLoaded(true);
        // If the view cannot be stored, the story only stays marked as new.
        if (!story.isSeen) markStorySeen(story.id).catch(noop);
    }

    function handleVideoProgress(position) {
        handleLoad();
        playback.handleProgress(position);
    }

    if (hasFailed) {
        return <MediaStatus message={FAILURE_MESSAGE} onRetry={() => setHasFailed(false)} />;
    }

    return (
        <>
            <MediaView
                // Remounting repeats the photo's request when the connection returns.
                key={needsConnection}
                item={item}
                fit="contain"
                label={`Story by ${story.author.handle}`}
                isActive={isPlaying}
                isPreloaded
                isLooping={false}
                isSilent={Boolean(story.musicTrackId)}
                onLoad={handleLoad}
                onError={() => setHasFailed(isOnline)}
                onProgress={handleVideoProgress}
                onEnd={onEnd}
            />
            {isPhotoPending && <MediaStatus message={needsConnection && OFFLINE_MESSAGE} />}
            <MusicPlayer trackId={story.musicTrackId} isActive={isPlaying && isLoaded} />
        </>
    );
}
