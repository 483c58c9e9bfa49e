/**
 * How each filter is drawn. `tints` is a top-to-bottom gradient and `vignette` the opacity of the
 * corners; both are layers, so they work over video. A color `matrix` applies to photos only.
 */
import { FILTER_IDS } from '../../../functions/domain/recipeSchemas.js';
import { filterTints } from '../../theme.js';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Builds the 4 × 5 matrix that applies saturation, then RGB gains, then contrast. */
function createColorMatrix({ saturation, contrast, gains = [1, 1, 1] }) {
    const colorRows = gains.flatMap((gain, row) => {
        const weights = LUMINANCE_WEIGHTS.map(
            (weight, column) => weight * (1 - saturation) + (row === column ? saturation : 0),
        );
        return [...weights.map((weight) => weight * gain * contrast), 0, (1 - contrast) / 2];
    });
    return [...colorRows, 0, 0, 0, 1, 0].map((value) => value.toFixed(4)).join(' ');
}

const { warm, cool, fade, dusk, gold, shade } = filterTints;

const FILTERS = {
    original: { label: 'Original' },
    pump: { label: 'Pump', matrix: createColorMatrix({ saturation: 1.35, contrast: 1.15 }) },
    iron: { label: 'Iron', matrix: createColorMatrix({ saturation: 0, contrast: 1.08 }) },
    sunrise: { label: 'Sunrise', tints: [warm, warm] },
    ice: { label: 'Ice', tints: [cool, cool] },
    chalk: { label: 'Chalk', tints: [fade, fade] },
    gold: { label: 'Gold', tints: [gold, gold], vignette: 0.35 },
    neon: { label: 'Neon', tints: [cool, dusk, dusk], vignette: 0.3 },
    dusk: { label: 'Dusk', tints: [dusk, warm] },
    grit: { label: 'Grit', tints: [shade, shade], vignette: 0.4 },
    spotlight: { label: 'Spotlight', vignette: 0.8 },
    noir: {
        label: 'Noir',
        matrix: createColorMatrix({ saturation: 0, contrast: 1.45 }),
        vignette: 0.55,
    },
    classic: {
        label: 'Classic',
        matrix: createColorMatrix({ saturation: 0.2, contrast: 0.95, gains: [1.14, 1, 0.8] }),
        vignette: 0.3,
    },
};

/** A filter from a newer version of the app is drawn as the original. */
export function getFilter(filterId) {
    return FILTERS[filterId] ?? FILTERS.original;
}

export function listFilterIds(kind) {
    return FILTER_IDS.filter((filterId) => kind === 'image' || !FILTERS[filterId].matrix);
}
