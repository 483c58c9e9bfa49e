/** Locators and steps for the chat screens. */
import { sortBy } from 'es-toolkit';
import { getButton } from './editor.js';
import { expect } from './fixtures.js';

export const getMessageList = (page) => page.getByRole('log', { name: 'Messages' });
export const getComposer = (page) => page.getByRole('textbox', { name: 'Message', exact: true });

/** Opens the chat in one browser for each of `members`. Resolves with their pages. */
export function openChatPages(openApp, conversationId, members) {
    return Promise.all(
        members.map(async (member) => {
            const page = await openApp(member, `/chat/${conversationId}`);
            await expect(getComposer(page)).toBeVisible();
            return page;
        }),
    );
}

export async function typeMessage(page, text) {
    await getComposer(page).fill(text);
    await getComposer(page).press('Enter');
}

/** Resolves with the text bubbles' labels from top to bottom. FlashList's DOM order differs. */
export async function listBubbleLabels(page) {
    const bubbles = await getMessageList(page)
        .getByRole('button', { name: /^(You|Ana|Ben|Cho): / })
        .evaluateAll((elements) =>
            elements.map((element) => ({
                label: element.ariaLabel,
                top: element.getBoundingClientRect().top,
            })),
        );
    return sortBy(bubbles, ['top']).map(({ label }) => label);
}

export async function chooseMessageOption(page, bubbleLabel, optionName) {
    await getButton(page, bubbleLabel).click();
    await getButton(page.getByRole('dialog'), optionName).click();
}

export function confirmDialog(page, buttonName) {
    return getButton(page.getByRole('alertdialog'), buttonName).click();
}
