/**
 * How each filter is drawn. `tints` is a top-to-bottom gradient and `vignette` the opacity of the
 * corners; both are layers, so they work over video. A color `matrix` applies to photos only.
 */
import { FILTER_IDS } from '../../../functions/domain/filterIds.js';
import { filterTints } from '../../theme.js';
import createColorMatrix from './createColorMatrix.js';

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
