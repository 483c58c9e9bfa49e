/** The area behind a Sheet. Its scrim fades with the sheet's position; a press requests closing. */
import { Pressable, StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '../theme.js';

export default function SheetBackdrop({ animatedIndex, hasScrim, onPress }) {
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
    }));
    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
            <Pressable
                tabIndex={-1}
                style={[styles.backdrop, hasScrim && styles.scrim]}
                onPress={onPress}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1 },
    scrim: { backgroundColor: colors.scrim },
});
