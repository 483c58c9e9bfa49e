/** One story on screen. It plays unless it is paused, held, swiped, covered or being replied to. */
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FULL_SCREEN_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import useIsForeground from '../../hooks/useIsForeground.js';
import usePlaybackProgress from '../../hooks/usePlaybackProgress.js';
import useSession from '../../hooks/useSession.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import PhotoGradient from '../post/PhotoGradient.js';
import OwnStoryActions from './OwnStoryActions.js';
import StoryByline from './StoryByline.js';
import StoryCaption from './StoryCaption.js';
import StoryControls from './StoryControls.js';
import StoryMedia from './StoryMedia.js';
import StoryReplyPill from '../chat/StoryReplyPill.js';
import StorySegments from './StorySegments.js';
import StorySheets from './StorySheets.js';
import StoryTapZones from './StoryTapZones.js';

export default function StoryPage({ story, index, count, isSwiping, onStep }) {
    const insets = useSafeAreaInsets();
    const maxHeight = useContentWidth() / FULL_SCREEN_ASPECT_RATIO;
    const isOwn = useSession().userId === story.authorId;
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const playback = usePlaybackProgress();
    const [isPaused, setIsPaused] = useState(false);
    const [isHeld, setIsHeld] = useState(false);
    const [isInteracting, setIsInteracting] = useState(false);
    const [sheetName, setSheetName] = useState(null);
    const isInterrupted = isPaused || isHeld || isSwiping || isInteracting || sheetName !== null;

    return (
        <View style={[styles.page, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
            <View style={[styles.frame, { maxHeight }]}>
                <StoryMedia
                    story={story}
                    playback={playback}
                    isPlaying={isFocused && isForeground && !isInterrupted}
                    onEnd={() => onStep(1)}
                />
                <StoryTapZones
                    isSwiping={isSwiping}
                    onStep={isInteracting ? Keyboard.dismiss : onStep}
                    onHoldChange={setIsHeld}
                />
                <PhotoGradient edge="top" style={styles.header}>
                    <StorySegments count={count} index={index} progress={playback.progress} />
                    <StoryByline story={story}>
                        <StoryControls
                            isPaused={isPaused}
                            onPauseChange={setIsPaused}
                            onOpenOptions={isOwn ? undefined : () => setSheetName('options')}
                        />
                    </StoryByline>
                </PhotoGradient>
                <StoryCaption
                    story={story}
                    onExpand={() => setSheetName('caption')}
                    onSheetOpenChange={setIsInteracting}
                />
            </View>
            <KeyboardStickyView
                offset={{ opened: insets.bottom - spacing.sm }}
                style={styles.footer}
            >
                {isOwn ? (
                    <OwnStoryActions
                        story={story}
                        onOpenViewers={() => setSheetName('viewers')}
                        onPauseChange={setIsInteracting}
                        onDeleted={() => onStep(1)}
                    />
                ) : (
                    <StoryReplyPill story={story} onFocusChange={setIsInteracting} />
                )}
            </KeyboardStickyView>
            <StorySheets story={story} name={sheetName} onChange={setSheetName} />
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, justifyContent: 'center', gap: spacing.md },
    frame: {
        flex: 1,
        aspectRatio: FULL_SCREEN_ASPECT_RATIO,
        alignSelf: 'center',
        justifyContent: 'space-between',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.dark,
    },
    header: { gap: spacing.xs, paddingTop: 14, paddingBottom: 48 },
    footer: {
        flexDirection: 'row',
        minHeight: sizes.touchTarget,
        paddingHorizontal: spacing.gutter,
    },
});
