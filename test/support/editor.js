/** Drives Create and the Editor in a browser, and reads what they published. */
import { adminDb } from './admin.js';
import waitUntil from './waitUntil.js';

export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

/** Presses Gallery and answers the file chooser. `files` is what Playwright's setFiles takes. */
export async function pickFromGallery(page, files) {
    const fileChooser = page.waitForEvent('filechooser');
    await getButton(page, 'Gallery').click();
    await (await fileChooser).setFiles(files);
}

/** From Home, starts a draft. `typeLabel` is 'Post', 'Reel', 'Story' or 'Transformation'. */
export async function startDraft(page, files, typeLabel = 'Post') {
    await getButton(page, 'Create').click();
    await pickFromGallery(page, files);
    await getButton(page.getByRole('dialog', { name: 'Share as' }), typeLabel).click();
}

export async function addText(page, text) {
    await page.getByRole('tab', { name: 'Text' }).click();
    await getButton(page, 'Add text').click();
    await page.getByRole('textbox', { name: 'Text' }).fill(text);
    await getButton(page, 'Done').click();
    // getByRole ignores a closing sheet, whose backdrop still covers the Editor.
    await page.locator('[role=dialog]').waitFor({ state: 'detached' });
}

/** From the Editor, goes to the details and publishes. */
export async function finishDraft(page, caption = '') {
    await getButton(page, 'Next').click();
    await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
    await getButton(page, 'Publish').click();
}

/** Drags from the center of `locator` by a number of pixels. */
export async function dragBy(locator, deltaX, deltaY) {
    const { mouse } = locator.page();
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    await mouse.down();
    await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 20 });
    await mouse.up();
}

/** Resolves with the member's only post once it is published. */
export function waitForPublishedPost(member) {
    const posts = adminDb.collection('posts').where('authorId', '==', member.id);
    return waitUntil(async () => {
        const [post] = (await posts.where('state', '==', 'published').get()).docs;
        return post && { id: post.id, ...post.data() };
    });
}

/** Spreads two fingers from the center of `locator` to nearly its full width. */
export async function pinchOpen(locator) {
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    const session = await locator.page().context().newCDPSession(locator.page());
    const dispatchTouch = (type, offsets) =>
        session.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: offsets.map((offset, id) => ({
                id,
                x: x + width * (0.5 + offset),
                y: y + height / 2,
            })),
        });

    await dispatchTouch('touchStart', [-0.05, 0.05]);
    for (let offset = 0.07; offset < 0.45; offset += 0.03)
        await dispatchTouch('touchMove', [-offset, offset]);
    await dispatchTouch('touchEnd', []);
}
