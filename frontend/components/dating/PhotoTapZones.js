/** The left and right halves of a card, which page its photos. */
import { Pressable, StyleSheet, View } from 'react-native';

export default function PhotoTapZones({ onStep }) {
    return (
        <View style={styles.zones}>
            <Pressable
                role="button"
                aria-label="Previous photo"
                style={styles.zone}
                onPress={() => onStep(-1)}
            />
            <Pressable
                role="button"
                aria-label="Next photo"
                style={styles.zone}
                onPress={() => onStep(1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    zones: { position: 'absolute', inset: 0, flexDirection: 'row' },
    zone: { flex: 1 },
});
