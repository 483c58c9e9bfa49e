/** A row of dashes over a photo that marks page `index` of `count`. */
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';

export default function PageDashes({ count, index, style }) {
    return (
        <View aria-hidden style={[styles.dashes, style]}>
            {range(count).map((dashIndex) => (
                <View
                    key={dashIndex}
                    style={[styles.dash, dashIndex === index && styles.current]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dashes: { flexDirection: 'row', gap: spacing.xs, pointerEvents: 'none' },
    dash: { flex: 1, height: 3, borderRadius: radii.pill, backgroundColor: colors.onPhotoTrack },
    current: { backgroundColor: colors.onPhoto },
});
