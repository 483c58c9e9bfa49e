/** One text of a recipe, centered on its point in a frame of `frameSize`. */
import { StyleSheet, Text, View } from 'react-native';
import { colors, fonts, overlayColors } from '../../theme.js';

// Text is laid out at this width and then scaled, so its lines wrap alike at every frame size.
const LAYOUT_WIDTH = 480;
const LAYOUT_HEIGHT = 4 * LAYOUT_WIDTH;

function getTextStyle({ size, colorId, hasBackground }) {
    const { color, contrast } = overlayColors[colorId] ?? overlayColors.white;
    const fontSize = size * LAYOUT_WIDTH;
    const metrics = {
        fontSize,
        lineHeight: fontSize * 1.2,
        paddingHorizontal: fontSize * 0.4,
        paddingVertical: fontSize * 0.18,
        borderRadius: fontSize * 0.35,
    };
    return [
        metrics,
        hasBackground ? { color: contrast, backgroundColor: color } : [{ color }, styles.shadow],
    ];
}

/** @param renderHandle Wraps the text element. The Editor uses it to attach its gestures. */
export default function TextOverlay({ overlay, frameSize, renderHandle = (text) => text }) {
    const transform = [
        { translateX: overlay.x * frameSize.width - LAYOUT_WIDTH / 2 },
        { translateY: overlay.y * frameSize.height - LAYOUT_HEIGHT / 2 },
        { scale: frameSize.width / LAYOUT_WIDTH },
    ];
    return (
        <View style={[styles.layout, { transform }]}>
            {renderHandle(
                <Text allowFontScaling={false} style={[styles.text, getTextStyle(overlay)]}>
                    {overlay.text}
                </Text>,
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    layout: {
        position: 'absolute',
        top: 0,
        left: 0,
        width: LAYOUT_WIDTH,
        height: LAYOUT_HEIGHT,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    text: {
        maxWidth: LAYOUT_WIDTH * 0.92,
        overflow: 'hidden',
        fontFamily: fonts.bold,
        textAlign: 'center',
        userSelect: 'none',
    },
    shadow: {
        textShadowColor: colors.scrim,
        textShadowOffset: { width: 0, height: 1 },
        textShadowRadius: 5,
    },
});
