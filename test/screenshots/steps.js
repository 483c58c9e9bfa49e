/** The steps of a tour. A step is a path to load, the name of a control to press, or a function. */
import sharp from 'sharp';
import drawPicture from '../../dev/seed/pictures/drawPicture.js';
import openLink from '../bench/harness/openLink.js';
import { pickFromGallery } from '../support/editor.js';
import { generateLongClip } from '../support/video.js';

export const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];

const OPEN_LAYER = '[role=alertdialog], [role=dialog]:not([aria-hidden=true])';
const PHOTO_SIZE = { width: 864, height: 1080 };

/** Presses the first control called `name` in the top sheet or dialog, or else on the screen. */
async function pressControl(page, name) {
    const topLayer = page.locator(OPEN_LAYER).last();
    const scope = (await topLayer.count()) > 0 ? topLayer : page;
    const controls = CONTROL_ROLES.map((role) => scope.getByRole(role, { name, exact: true }));
    await controls
        .reduce((union, control) => union.or(control))
        .first()
        .click();
}

export function runStep(page, step) {
    if (typeof step === 'function') return step(page);
    const isPath = typeof step === 'string' && step.startsWith('/');
    return isPath ? page.goto(step) : pressControl(page, step);
}

export const waitForLayer = (page) => page.locator(OPEN_LAYER).last().waitFor();

export const closeLayer = (page) => page.keyboard.press('Escape');

export const fillField = (label, text) => (page) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).last().fill(text);

/** Navigates without a page load, which an offline browser cannot do. */
export const followLink = (path) => (page) => openLink(page, path);

export function scrollToEnd(page) {
    return page.locator('div').evaluateAll((elements) => {
        for (const element of elements) {
            const isScrollable = getComputedStyle(element).overflowY === 'auto';
            if (isScrollable) element.scrollTop = element.scrollHeight;
        }
    });
}

async function renderPhoto(scene) {
    const svg = drawPicture({ scene, palette: 'ocean', ...PHOTO_SIZE });
    const buffer = await sharp(Buffer.from(svg)).jpeg().toBuffer();
    return { name: `${scene}.jpeg`, mimeType: 'image/jpeg', buffer };
}

export function pickPhotos(...scenes) {
    return async (page) => pickFromGallery(page, await Promise.all(scenes.map(renderPhoto)));
}

export async function pickLongClip(page) {
    const buffer = await generateLongClip();
    await pickFromGallery(page, { name: 'clip.mp4', mimeType: 'video/mp4', buffer });
}

export const goOffline = (page) => page.context().setOffline(true);

export const denyLocation = (page) => page.context().clearPermissions();
