/** Bars for `levels`, filled up to `progress` (0 to 1). */
import { StyleSheet, View } from 'react-native';
import { MAX_WAVEFORM_LEVEL } from '../../../functions/domain/waveform.js';
import { radii } from '../../theme.js';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 26;

export default function Waveform({ levels, progress, palette }) {
    return (
        <View style={styles.bars}>
            {levels.map((level, index) => {
                const height = Math.max(
                    MIN_BAR_HEIGHT,
                    (MAX_BAR_HEIGHT * level) / MAX_WAVEFORM_LEVEL,
                );
                const backgroundColor =
                    index / levels.length < progress ? palette.accent : palette.track;
                return <View key={index} style={[styles.bar, { height, backgroundColor }]} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    bar: { width: '2%', borderRadius: radii.pill },
});
