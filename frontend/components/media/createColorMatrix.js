/** Builds the 4 × 5 matrix that applies saturation, then RGB gains, then contrast. */
import { Platform } from 'react-native';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const SRGB_GAMMA = 2.2;
/** A shadow and a skin tone, in sRGB, at which a linear-light matrix matches the sRGB one. */
const REFERENCE_TONES = [0.2, 0.65];

const toLinearLight = (tone) => tone ** SRGB_GAMMA;

/** Returns the slope and offset that approximate, in linear light, the given ones in sRGB. */
function fitToLinearLight({ slope, offset }) {
    const [shadow, highlight] = REFERENCE_TONES.map((tone) => ({
        input: toLinearLight(tone),
        output: toLinearLight(tone * slope + offset),
    }));
    const linearSlope = (highlight.output - shadow.output) / (highlight.input - shadow.input);
    return { slope: linearSlope, offset: shadow.output - linearSlope * shadow.input };
}

export default function createColorMatrix({ saturation, contrast, gains = [1, 1, 1] }) {
    const colorRows = gains.flatMap((gain, row) => {
        const transfer = { slope: gain * contrast, offset: (1 - contrast) / 2 };
        // Core Image applies a matrix in linear light, where an sRGB offset turns midtones black.
        const { slope, offset } = Platform.OS === 'ios' ? fitToLinearLight(transfer) : transfer;
        const weights = LUMINANCE_WEIGHTS.map(
            (weight, column) => weight * (1 - saturation) + (row === column ? saturation : 0),
        );
        return [...weights.map((weight) => weight * slope), 0, offset];
    });
    return [...colorRows, 0, 0, 0, 1, 0].map((value) => value.toFixed(4)).join(' ');
}
