/** Up to three tiles: side by side, or one large beside two stacked. Two rows make a six. */
import { StyleSheet, View } from 'react-native';

export const TILES_PER_ROW = 3;
const ROW_LAYOUTS = ['largeLeft', 'even', 'largeRight', 'even'];

export function getRowLayout(rowIndex) {
    return ROW_LAYOUTS[rowIndex % ROW_LAYOUTS.length];
}

export default function MosaicRow({ layout, tiles: [first, second, third] }) {
    if (layout === 'even') {
        return (
            <View style={styles.row}>
                <View style={styles.small}>{first}</View>
                <View style={styles.small}>{second}</View>
                <View style={styles.small}>{third}</View>
            </View>
        );
    }
    // A lone tile stays on the left, so that the mosaic does not end with a gap before it.
    const isReversed = layout === 'largeRight' && Boolean(second);
    return (
        <View style={isReversed ? styles.reversedRow : styles.row}>
            <View style={styles.large}>{first}</View>
            <View style={styles.small}>
                {second}
                {third}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    reversedRow: { flexDirection: 'row-reverse' },
    large: { flex: 2 },
    small: { flex: 1 },
});
