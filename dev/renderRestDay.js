/**
 * Renders assets/rest-day.svg to assets/rest-day.json: `node dev/renderRestDay.js`.
 * The picture is a data URI because an Android release packs image assets as resources, not files.
 */
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

const svg = await readFile(new URL('../assets/rest-day.svg', import.meta.url));
const { data, info } = await sharp(svg)
    .removeAlpha()
    .webp({ quality: 88, smartSubsample: true })
    .toBuffer({ resolveWithObject: true });
const picture = {
    width: info.width,
    height: info.height,
    uri: `data:image/webp;base64,${data.toString('base64')}`,
};
await writeFile(
    new URL('../assets/rest-day.json', import.meta.url),
    `${JSON.stringify(picture, null, 4)}\n`,
);
