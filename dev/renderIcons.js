/** Renders the icon, adaptive icon, splash and favicon from assets/mark.svg: `node dev/renderIcons.js`. */
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors } from '../frontend/theme.js';

const ICONS = [
    // The App Store refuses an icon with an alpha channel, and iOS rounds the corners itself.
    { fileName: 'icon.png', size: 1024, cornerRatio: 0, markRatio: 0.92, isOpaque: true },
    // Android masks an adaptive icon to its central 61%.
    { fileName: 'adaptive-icon.png', size: 1024, cornerRatio: 0, markRatio: 0.58, fill: 'none' },
    { fileName: 'splash.png', size: 512, cornerRatio: 0.3, markRatio: 1 },
    { fileName: 'favicon.png', size: 96, cornerRatio: 0.3, markRatio: 1 },
];

function getAssetPath(fileName) {
    return fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
}

async function renderIcon({
    fileName,
    size,
    cornerRatio,
    markRatio,
    fill = colors.action,
    isOpaque,
}) {
    const tile = `<svg width="${size}" height="${size}">
        <rect width="${size}" height="${size}" rx="${size * cornerRatio}" fill="${fill}" />
    </svg>`;
    const mark = await sharp(getAssetPath('mark.svg'))
        .resize(Math.round(size * markRatio))
        .toBuffer();
    const icon = sharp(
        await sharp(Buffer.from(tile))
            .composite([{ input: mark }])
            .toBuffer(),
    );
    await (isOpaque ? icon.removeAlpha() : icon).toFile(getAssetPath(fileName));
}

await Promise.all(ICONS.map(renderIcon));
