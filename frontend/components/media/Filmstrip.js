/** Frames of a video under a selection whose two ends and middle can be dragged. */
import { range } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { moveTrimEnd, moveTrimStart, shiftTrim } from '../../../functions/domain/videoTrim.js';
import useVideoFrames from '../../hooks/useVideoFrames.js';
import { colors, radii, sizes } from '../../theme.js';
import TrimDragArea from './TrimDragArea.js';

const FRAME_COUNT = 8;
const FRAME_WIDTH = 120;
const HANDLE_WIDTH = 14;
const INSET = sizes.touchTarget / 2;

export default function Filmstrip({ uri, video, trim, color, onChange }) {
    const [stripWidth, setStripWidth] = useState(0);
    const timesSec = range(FRAME_COUNT).map((index) => (index * video.durationSec) / FRAME_COUNT);
    const frameUris = useVideoFrames(uri, timesSec, FRAME_WIDTH);

    const pointsPerSec = stripWidth / video.durationSec;
    const startX = trim.startSec * pointsPerSec;
    const endX = trim.endSec * pointsPerSec;
    const selectionStyle = {
        left: INSET + startX - HANDLE_WIDTH,
        width: endX - startX + 2 * HANDLE_WIDTH,
        borderColor: color,
    };

    // Screen readers use the trimmer's step buttons instead.
    return (
        <View aria-hidden style={styles.filmstrip}>
            <View
                testID="trim-frames"
                style={styles.frames}
                onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
            >
                {frameUris.map((frameUri, index) => (
                    <Image
                        key={index}
                        source={frameUri}
                        accessibilityLabel=""
                        style={styles.frame}
                    />
                ))}
                <View style={[styles.excluded, { left: 0, width: startX }]} />
                <View style={[styles.excluded, { left: endX, right: 0 }]} />
            </View>
            <TrimDragArea
                testID="trim-selection"
                timeSec={trim.startSec}
                pointsPerSec={pointsPerSec}
                style={[styles.selection, selectionStyle]}
                onDrag={(timeSec) => onChange(shiftTrim(trim, timeSec, video))}
            />
            <TrimDragArea
                testID="trim-start"
                timeSec={trim.startSec}
                pointsPerSec={pointsPerSec}
                style={[styles.handle, { left: startX - HANDLE_WIDTH / 2 }]}
                onDrag={(timeSec) => onChange(moveTrimStart(trim, timeSec, video))}
            >
                <View style={styles.grip} />
            </TrimDragArea>
            <TrimDragArea
                testID="trim-end"
                timeSec={trim.endSec}
                pointsPerSec={pointsPerSec}
                style={[styles.handle, { left: endX + HANDLE_WIDTH / 2 }]}
                onDrag={(timeSec) => onChange(moveTrimEnd(trim, timeSec, video))}
            >
                <View style={styles.grip} />
            </TrimDragArea>
        </View>
    );
}

const styles = StyleSheet.create({
    filmstrip: { height: 60 },
    frames: {
        flex: 1,
        flexDirection: 'row',
        marginHorizontal: INSET,
        marginVertical: 3,
        overflow: 'hidden',
        borderRadius: 4,
        backgroundColor: colors.darkSurface,
    },
    frame: { flex: 1 },
    excluded: { position: 'absolute', height: '100%', backgroundColor: colors.darkPill },
    selection: {
        position: 'absolute',
        height: '100%',
        borderWidth: 3,
        borderLeftWidth: HANDLE_WIDTH,
        borderRightWidth: HANDLE_WIDTH,
        borderRadius: radii.tile,
    },
    handle: {
        position: 'absolute',
        width: sizes.touchTarget,
        height: '100%',
        alignItems: 'center',
        justifyContent: 'center',
    },
    grip: { width: 3, height: 18, borderRadius: radii.pill, backgroundColor: colors.onAction },
});
