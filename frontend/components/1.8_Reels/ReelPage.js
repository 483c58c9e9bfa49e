/** One reel in the pager. A tap pauses it and a double tap likes it. */
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import { memo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import useDoubleTapLike from '../../hooks/useDoubleTapLike.js';
import usePlaybackProgress from '../../hooks/usePlaybackProgress.js';
import { colors, radii, spacing } from '../../theme.js';
import MediaView from '../media/MediaView.js';
import MusicPlayer from '../media/MusicPlayer.js';
import PlaybackBar from '../media/PlaybackBar.js';
import LikeAnimation from '../post/LikeAnimation.js';
import PostActions from '../post/PostActions.js';
import PostByline from '../post/PostByline.js';
import ReelBackdrop from './ReelBackdrop.js';

function ReelPage({ reel, size, isActive, isPreloaded, onOpenComments }) {
    const [isPaused, setIsPaused] = useState(false);
    const { progress, handleProgress } = usePlaybackProgress();
    const { handlePress, likeAnimationRef } = useDoubleTapLike(reel, () => setIsPaused(!isPaused));
    // A reel that was left paused plays again when the member returns to it.
    if (isPaused && !isActive) setIsPaused(false);
    const isPlaying = isActive && !isPaused;
    const [item] = reel.media;

    return (
        <View
            role="article"
            aria-label={`Reel by ${reel.author.handle}`}
            style={[styles.page, { height: size.height }]}
        >
            <ReelBackdrop item={item} />
            <MediaView
                item={item}
                fit="contain"
                isActive={isPlaying}
                isPreloaded={isPreloaded}
                isSilent={Boolean(reel.musicTrackId)}
                // Keeps the video at the top, so that any spare height lies under the caption.
                style={{ maxHeight: (size.width * item.height) / item.width }}
                onProgress={handleProgress}
            />
            {isActive && <MusicPlayer trackId={reel.musicTrackId} isActive={isPlaying} />}
            <Pressable
                role="button"
                aria-label={isPaused ? 'Play' : 'Pause'}
                style={styles.tapArea}
                onPress={handlePress}
            >
                {isPaused && (
                    <View style={styles.playIcon}>
                        <Play size={32} variant="Bold" color={colors.onPhoto} />
                    </View>
                )}
            </Pressable>
            <PostByline post={reel} />
            <PostActions post={reel} onOpenComments={() => onOpenComments(reel.id)} />
            <PlaybackBar progress={progress} style={styles.progress} />
            <LikeAnimation ref={likeAnimationRef} />
        </View>
    );
}

export default memo(ReelPage);

const styles = StyleSheet.create({
    page: {
        justifyContent: 'space-between',
        overflow: 'hidden',
        borderTopLeftRadius: radii.post,
        borderTopRightRadius: radii.post,
    },
    tapArea: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    playIcon: { padding: 20, borderRadius: radii.pill, backgroundColor: colors.darkPill },
    progress: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, bottom: 28 },
});
