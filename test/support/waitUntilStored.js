/** Waits until the page's localStorage, which holds the query cache, contains `text`. */
export default async function waitUntilStored(page, text) {
    await page.waitForFunction(
        (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
        text,
    );
}
