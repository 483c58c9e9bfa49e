/** Draws a scene against a lit wall, as an SVG document. */
import conditioningScenes from './conditioningScenes.js';
import mealScenes from './mealScenes.js';
import { IRON, PALETTES } from './palettes.js';
import strengthScenes from './strengthScenes.js';

const SCENES = { ...strengthScenes, ...conditioningScenes, ...mealScenes };
const CANVAS_WIDTH = 1080;
const FLOOR_BELOW_CENTER = 280;

export const SCENE_NAMES = Object.keys(SCENES);
export const PALETTE_NAMES = Object.keys(PALETTES);

export default function drawPicture({ scene, palette, width, height }) {
    const colors = PALETTES[palette];
    const canvasHeight = (CANVAS_WIDTH * height) / width;
    const top = -canvasHeight / 2 - FLOOR_BELOW_CENTER;
    return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
            viewBox="-540 ${top} ${CANVAS_WIDTH} ${canvasHeight}" fill="none" stroke-linejoin="round">
        <radialGradient id="wall" gradientUnits="userSpaceOnUse" cx="110" cy="-470" r="${canvasHeight * 0.72}">
            <stop stop-color="${colors.light}"/><stop offset="1" stop-color="${colors.dark}"/>
        </radialGradient>
        <linearGradient id="floor" x2="0" y2="1">
            <stop stop-color="${colors.dark}" stop-opacity=".45"/><stop offset="1" stop-color="${colors.dark}"/>
        </linearGradient>
        <radialGradient id="iron" cx=".35" cy=".25" r=".8">
            <stop stop-color="#303842"/><stop offset="1" stop-color="${IRON}"/>
        </radialGradient>
        <radialGradient id="shadow">
            <stop offset=".4" stop-opacity=".45"/><stop offset="1" stop-opacity="0"/>
        </radialGradient>
        <rect x="-540" y="${top}" width="${CANVAS_WIDTH}" height="${canvasHeight}" fill="url(#wall)"/>
        <rect x="-540" y="-70" width="${CANVAS_WIDTH}" height="${top + canvasHeight + 70}" fill="url(#floor)"/>
        <ellipse cy="4" rx="500" ry="48" fill="url(#shadow)"/>
        ${SCENES[scene](colors)}
    </svg>`;
}
