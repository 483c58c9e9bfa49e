/** Wraps a text on the canvas. Touching it selects it, so that the same drag moves it. */
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii } from '../../theme.js';

export default function TextHandle({ text, isSelected, onSelect, children }) {
    const touch = Gesture.Tap().runOnJS(true).onBegin(onSelect);
    return (
        <GestureDetector gesture={touch}>
            <Pressable role="button" aria-label={`Select text: ${text}`} onPress={onSelect}>
                {children}
                {isSelected && <View style={styles.selection} />}
            </Pressable>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    selection: {
        position: 'absolute',
        inset: -8,
        borderWidth: 3,
        borderColor: colors.sky,
        borderRadius: radii.bubble,
    },
});
