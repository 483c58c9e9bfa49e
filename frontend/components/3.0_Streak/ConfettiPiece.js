/** One piece of confetti, which spins out to `x` and `y` as the shared `progress` reaches 1. */
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

export default function ConfettiPiece({ progress, color, x, y, rotationDeg }) {
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [
            { translateX: x * progress.get() },
            { translateY: y * progress.get() },
            { rotate: `${rotationDeg * progress.get()}deg` },
        ],
    }));
    return <Animated.View style={[styles.piece, { backgroundColor: color }, animatedStyle]} />;
}

const styles = StyleSheet.create({
    piece: { position: 'absolute', top: -5, left: -2.5, width: 5, height: 10, borderRadius: 2 },
});
