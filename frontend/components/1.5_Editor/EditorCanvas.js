/** The item as viewers will see it. A drag or pinch adjusts the crop, or the text in the Text tool. */
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { DRAFT_TYPES } from '../../../backend/drafts/draftTypes.js';
import { fitSize } from '../../../functions/domain/crop.js';
import useLayoutSize from '../../hooks/useLayoutSize.js';
import { colors, radii, shadows, spacing } from '../../theme.js';
import MediaView from '../media/MediaView.js';
import MusicPlayer from '../media/MusicPlayer.js';
import MuteButton from '../media/MuteButton.js';
import CropGrid from './CropGrid.js';
import FeedAreaGuide from './FeedAreaGuide.js';
import TextHandle from './TextHandle.js';

const DRAG_THRESHOLD = 2;

/** Reports movement and the pinch's focus in fractions of the frame. */
function createFrameGesture({ width, height }, onMove, onScale) {
    const drag = Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_THRESHOLD)
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => onMove(changeX / width, changeY / height));
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
            onScale(scaleChange, { x: focalX / width, y: focalY / height }),
        );
    return Gesture.Simultaneous(drag, pinch);
}

export default function EditorCanvas({ draft, editor, toolId, onTextTouch }) {
    const isFocused = useIsFocused();
    const [bounds, handleLayout] = useLayoutSize();
    const { item } = editor;
    const shape = { width: DRAFT_TYPES[draft.type].aspectRatio, height: 1 };
    const frameSize = bounds && fitSize(shape, bounds, 'contain');
    const hasMusic = Boolean(draft.musicTrackId);
    const isTextTool = toolId === 'text';
    const onMove = isTextTool ? editor.moveText : editor.moveCrop;
    const onScale = isTextTool ? editor.scaleText : editor.scaleCrop;

    function renderTextHandle(textElement, index) {
        function selectText() {
            editor.selectText(index);
            onTextTouch();
        }
        return (
            <TextHandle
                text={item.recipe.texts[index].text}
                isSelected={isTextTool && index === editor.textIndex}
                onSelect={selectText}
            >
                {textElement}
            </TextHandle>
        );
    }

    return (
        <View style={styles.bounds} onLayout={handleLayout}>
            {frameSize && (
                <GestureDetector gesture={createFrameGesture(frameSize, onMove, onScale)}>
                    <View role="group" aria-label="Preview" style={[styles.frame, frameSize]}>
                        <MediaView
                            key={item.id}
                            item={item}
                            isActive={isFocused}
                            isSilent={hasMusic || item.isMuted}
                            range={item.trim}
                            renderTextHandle={renderTextHandle}
                        />
                        {toolId === 'crop' && <CropGrid />}
                        {draft.type === 'reel' && (isTextTool || toolId === 'crop') && (
                            <FeedAreaGuide />
                        )}
                        {(hasMusic || (item.hasAudio && !item.isMuted)) && (
                            <MuteButton style={styles.muteButton} />
                        )}
                    </View>
                </GestureDetector>
            )}
            <MusicPlayer trackId={draft.musicTrackId} isActive={isFocused} />
        </View>
    );
}

const styles = StyleSheet.create({
    bounds: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        marginHorizontal: spacing.sm,
    },
    frame: {
        position: 'absolute',
        overflow: 'hidden',
        borderRadius: radii.card,
        backgroundColor: colors.darkSurface,
        boxShadow: shadows.photoEdge,
    },
    muteButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
