/** The diameter of the challenge ring. It shrinks on a short phone. */
import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';

const MIN_SIZE = 184;
const MAX_SIZE = 236;
const WINDOW_HEIGHT_RATIO = 0.28;

export default function useRingSize() {
    return clamp(
        Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO),
        MIN_SIZE,
        MAX_SIZE,
    );
}
