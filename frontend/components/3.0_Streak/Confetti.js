/** Paper pieces that burst out to both sides of the trophy and stay there. */
import { range } from 'es-toolkit/math';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Easing, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { colors, motion, overlayColors } from '../../theme.js';
import ConfettiPiece from './ConfettiPiece.js';

const PIECE_COUNT = 36;
const PIECE_COLORS = [
    colors.sky,
    overlayColors.yellow.color,
    colors.liked,
    overlayColors.green.color,
];
const BURST_ANIMATION = { duration: 1400, easing: Easing.out(Easing.exp) };
/** Successive multiples of this angle spread evenly without looking regular. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = range(PIECE_COUNT).map((index) => ({
    color: PIECE_COLORS[index % PIECE_COLORS.length],
    x: Math.cos(index * GOLDEN_ANGLE) * (88 + index * 2.4),
    y: Math.sin(index * GOLDEN_ANGLE) * 80,
    rotationDeg: 360 + index * 47,
}));

export default function Confetti() {
    const progress = useSharedValue(0);
    useEffect(() => {
        progress.set(withDelay(motion.moveMs, withTiming(1, BURST_ANIMATION)));
    }, [progress]);

    return (
        <View aria-hidden style={styles.origin}>
            {PIECES.map((piece, index) => (
                <ConfettiPiece key={index} progress={progress} {...piece} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: '50%', left: '50%' } });
