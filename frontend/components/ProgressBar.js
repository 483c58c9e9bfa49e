/** A horizontal bar filled to `progress`, a fraction from 0 to 1. */
import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../theme.js';

export default function ProgressBar({
    progress,
    label,
    color = colors.sky,
    trackColor = colors.tint,
    style,
}) {
    const percent = Math.round(clamp(progress, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[styles.track, { backgroundColor: trackColor }, style]}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
        </View>
    );
}

const styles = StyleSheet.create({
    track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
    fill: { height: '100%', borderRadius: radii.pill },
});
