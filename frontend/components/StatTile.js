/** A Stat on a grey tile, read out as one phrase. Tiles in a row share its width. */
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import Card from './Card.js';
import Stat from './Stat.js';

export default function StatTile({ onPress, style, ...statProps }) {
    const { label, value, unit, note } = statProps;
    const reading = unit ? `${value} ${unit}` : String(value);
    return (
        <Card
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={compact([label, reading, note]).join(', ')}
            style={[styles.tile, style]}
            onPress={onPress}
        >
            <Stat {...statProps} style={styles.stat} />
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'flex-start', paddingHorizontal: 14, paddingVertical: 12 },
    stat: { flexGrow: 1 },
});
