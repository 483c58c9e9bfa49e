/** Invisible buttons over a story: a tap calls `onStep(-1 or 1)`, and a hold does not. */
import { noop } from 'es-toolkit/function';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

const HOLD_DELAY_MS = 300;
const ZONES = [
    { label: 'Previous story', direction: -1, flex: 1 },
    { label: 'Next story', direction: 1, flex: 2 },
];

export default function StoryTapZones({ isSwiping, onStep, onHoldChange }) {
    // A browser still reports a press when a mouse drag ends.
    const hasSwipedRef = useRef(false);
    useEffect(() => {
        if (isSwiping) hasSwipedRef.current = true;
    }, [isSwiping]);

    function handlePressIn() {
        hasSwipedRef.current = false;
        onHoldChange(true);
    }

    function handlePress(direction) {
        if (!hasSwipedRef.current) onStep(direction);
    }

    return (
        <View style={styles.zones}>
            {ZONES.map(({ label, direction, flex }) => (
                <Pressable
                    key={label}
                    role="button"
                    aria-label={label}
                    delayPressIn={0}
                    delayLongPress={HOLD_DELAY_MS}
                    style={{ flex }}
                    onPressIn={handlePressIn}
                    onPressOut={() => onHoldChange(false)}
                    onPress={() => handlePress(direction)}
                    onLongPress={noop}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    zones: { position: 'absolute', inset: 0, flexDirection: 'row' },
});
