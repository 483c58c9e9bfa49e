/** Creates, moves and resizes a text overlay within the limits of a recipe. */
import { clamp } from 'es-toolkit/math';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '../../../functions/domain/recipeSchemas.js';

const DEFAULT_SIZE = 0.08;
// Keeps enough of a text inside the frame to drag it back.
const EDGE_MARGIN = 0.04;
// The band between a card's byline and its caption, in the order that new texts fill it.
const DEFAULT_Y_POSITIONS = [0.4, 0.5, 0.3, 0.6, 0.2];

const clampPosition = (position) => clamp(position, EDGE_MARGIN, 1 - EDGE_MARGIN);

export function createOverlay(text, index) {
    return {
        text,
        x: 0.5,
        y: DEFAULT_Y_POSITIONS[index],
        size: DEFAULT_SIZE,
        colorId: 'white',
        hasBackground: true,
    };
}

export function moveOverlay(overlay, deltaX, deltaY) {
    return {
        ...overlay,
        x: clampPosition(overlay.x + deltaX),
        y: clampPosition(overlay.y + deltaY),
    };
}

export function scaleOverlay(overlay, factor) {
    return { ...overlay, size: clamp(overlay.size * factor, MIN_TEXT_SIZE, MAX_TEXT_SIZE) };
}
