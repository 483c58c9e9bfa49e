/** Plays a story's photo or video and music, driving `progress`. It records the view once shown. */
import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import markStorySeen from '../../../backend/stories/markStorySeen.js';
import useStoryTimer from '../../hooks/useStoryTimer.js';
import MediaView from '../media/MediaView.js';
import MusicPlayer from '../media/MusicPlayer.js';

const PHOTO_DURATION_MS = 5000;
const PHOTO_WITH_MUSIC_DURATION_MS = 10_000;

/** @param playback The result of usePlaybackProgress. */
export default function StoryMedia({ story, playback, isPlaying, onEnd }) {
    const [isLoaded, setIsLoaded] = useState(false);
    const [item] = story.media;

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

    return (
        <>
            <MediaView
                item={item}
                fit="contain"
                label={`Story by ${story.author.handle}`}
                isActive={isPlaying}
                isPreloaded
                isLooping={false}
                isSilent={Boolean(story.musicTrackId)}
                onLoad={handleLoad}
                onProgress={handleVideoProgress}
                onEnd={onEnd}
            />
            <MusicPlayer trackId={story.musicTrackId} isActive={isPlaying && isLoaded} />
        </>
    );
}
