import { range } from 'es-toolkit';
import createDocuments from '../../dev/seed/createDocuments.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { adminDb, waitForDocument } from '../support/admin.js';
import {
    buildMessageHistory,
    createFriendsChat,
    createFriendsGroup,
    getInboxEntryPath,
    listMessages,
    sendMessage,
    sendReaction,
    sendText,
} from '../support/chat.js';
import {
    chooseMessageOption,
    confirmDialog,
    getComposer,
    getMessageList,
    listBubbleLabels,
    openChatPages,
    typeMessage,
} from '../support/chatPages.js';
import { getButton } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { blockMember } from '../support/social.js';

const TALL_VIEWPORT = { width: 390, height: 1800 };
const LIST_END_OFFSET = 1e6;

test('two members read, react to, reply to and unsend a message', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const [anaPage, benPage] = await openChatPages(openApp, conversationId, [ana, ben]);
    await benPage.clock.setSystemTime(Date.now() - 10 * MINUTE_MS);

    await test.step('the sender sees that it was seen', async () => {
        await typeMessage(anaPage, 'Legs at six?');
        await expect(anaPage.getByText('Seen', { exact: true })).toBeVisible();
    });

    await test.step('a reaction reaches the other browser', async () => {
        await chooseMessageOption(benPage, 'Ana: Legs at six?', 'React with 💪');
        await expect(getButton(anaPage, 'Reactions: 💪')).toBeVisible();
    });

    await test.step('a reply quotes the message', async () => {
        await chooseMessageOption(benPage, 'Ana: Legs at six?', 'Reply');
        await typeMessage(benPage, 'In.');
        await expect(getButton(anaPage, 'Quoted message: Legs at six?')).toBeVisible();
    });

    await test.step('the answer from a slow clock follows the question on both', async () => {
        await expect
            .poll(() => listBubbleLabels(anaPage))
            .toEqual(['You: Legs at six?', 'Ben: In.']);
        await expect
            .poll(() => listBubbleLabels(benPage))
            .toEqual(['Ana: Legs at six?', 'You: In.']);
    });

    await test.step('Copy puts the text on the clipboard', async () => {
        await anaPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
        await chooseMessageOption(anaPage, 'Ben: In.', 'Copy');
        await expect.poll(() => anaPage.evaluate(() => navigator.clipboard.readText())).toBe('In.');
    });

    await test.step('unsending removes the text and its quote', async () => {
        await chooseMessageOption(anaPage, 'You: Legs at six?', 'Unsend');
        await confirmDialog(anaPage, 'Unsend');
        await expect(getButton(benPage, 'Quoted message: Message unsent')).toBeVisible();
        await expect(getMessageList(benPage)).not.toContainText('Legs at six?');
    });
});

test('20 messages sent offline arrive once each and in order', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const [anaPage, benPage] = await Promise.all(
        [ana, ben].map((member) =>
            openApp(member, `/chat/${conversationId}`, { viewport: TALL_VIEWPORT }),
        ),
    );
    const texts = range(1, 21).map((number) => `Set ${number}`);
    await expect(anaPage.getByText('No messages yet')).toBeVisible();

    await anaPage.context().setOffline(true);
    await expect(anaPage.getByText('Reconnecting')).toBeVisible();
    for (const text of texts) await typeMessage(anaPage, text);
    await expect(anaPage.getByText('Pending')).toHaveCount(20);
    await anaPage.context().setOffline(false);

    await expect.poll(() => listBubbleLabels(benPage)).toEqual(texts.map((text) => `Ana: ${text}`));
    await expect(anaPage.getByText(/Pending|Reconnecting/)).toHaveCount(0);
    expect(await listBubbleLabels(anaPage)).toEqual(texts.map((text) => `You: ${text}`));
    expect((await listMessages(conversationId)).map(({ body }) => body)).toEqual(texts);
});

test('a long chat loads older messages on demand', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const history = buildMessageHistory(conversationId, [ana], 100);
    await createDocuments(history);
    const replyToId = history[2].path.replace('messages/', '');
    await sendMessage(ana, conversationId, { body: 'Remember this?', replyToId });
    const [page] = await openChatPages(openApp, conversationId, [ben]);

    function scrollUntilShown(offset, bubble) {
        return expect(async () => {
            await getMessageList(page).evaluate((list, top) => (list.scrollTop = top), offset);
            await expect(bubble).toBeInViewport({ timeout: 500 });
        }).toPass();
    }

    // Scrolling starts listeners, and the emulator can lose a write made while one is starting.
    function waitUntilListening(labelPrefix) {
        return expect(async () => {
            const body = `Edited at ${Date.now()}`;
            await adminDb.doc(history[2].path).update({ body });
            await expect(getButton(page, `${labelPrefix}: ${body}`)).toBeVisible({ timeout: 2000 });
        }).toPass();
    }

    await test.step('it opens at the newest message', async () => {
        await expect(getButton(page, 'Ana: Remember this?')).toBeInViewport();
    });

    await test.step('the newest message stays in view when the composer grows', async () => {
        await getComposer(page).fill('One\nTwo\nThree\nFour\nFive');
        await expect(getButton(page, 'Ana: Remember this?')).toBeInViewport({ ratio: 0.9 });
    });

    await test.step('a page of older messages arrives without a jump', async () => {
        const oldestLoaded = getButton(page, 'Ana: Message 72');
        await page.context().setOffline(true);
        await scrollUntilShown(0, oldestLoaded);
        await expect(page.getByText('Reconnecting')).toBeVisible();
        const { y: initialY } = await oldestLoaded.boundingBox();

        await page.context().setOffline(false);
        await expect(getButton(page, 'Ana: Message 71')).toBeAttached();
        await expect
            .poll(async () => (await oldestLoaded.boundingBox()).y)
            .toBeCloseTo(initialY, -1);
    });

    await test.step('a reply jumps to a quoted message that is not loaded yet', async () => {
        await scrollUntilShown(LIST_END_OFFSET, getButton(page, 'Ana: Remember this?'));
        await expect(getButton(page, 'Go to the newest message')).toHaveCount(0);
        await getButton(page, 'Quoted message: Message 3').click();
        await expect(getButton(page, 'Ana: Message 3')).toBeInViewport();
    });

    await test.step('an older message shows a new reaction', async () => {
        await waitUntilListening('Ana');
        await sendReaction(ana, { messageId: replyToId, emoji: '🔥' });
        await expect(getButton(page, 'Reactions: 🔥')).toBeVisible();
    });

    await test.step('an older message that is deleted leaves the list', async () => {
        await expect(getButton(page, 'Ana: Message 4')).toBeVisible();
        await adminDb.doc(history[3].path).delete();
        await expect(getButton(page, 'Ana: Message 4')).toHaveCount(0);
    });

    await test.step('unsending a message far above the viewport changes its quote', async () => {
        await getButton(page, 'Go to the newest message').click();
        await expect(getButton(page, 'Ana: Remember this?')).toBeInViewport();
        await waitUntilListening('Quoted message');
        await ana.call('chat', 'unsendMessage', { messageId: replyToId });
        await expect(getButton(page, 'Quoted message: Message unsent')).toBeVisible();
    });
});

test("a group shows the messages before a blocked member's full page of them", async ({
    openApp,
}) => {
    const { ana, ben, cho, conversationId } = await createFriendsGroup();
    await sendText(ana, conversationId, 'Nine?');
    await blockMember(ben, cho);
    await waitForDocument(
        getInboxEntryPath(ben, conversationId),
        ({ hiddenUserIds }) => hiddenUserIds.length > 0,
    );
    // One shared time also checks that paging passes messages that tie.
    const createdAt = Date.now();
    const history = buildMessageHistory(conversationId, [cho], 35);
    await createDocuments(history.map((message) => ({ ...message, createdAt })));

    const [page] = await openChatPages(openApp, conversationId, [ben]);

    await expect.poll(() => listBubbleLabels(page)).toEqual(['Ana: Nine?']);
});

test('swiping a message to the right starts a reply to it', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    await sendText(ana, conversationId, 'Legs at six?');
    const [page] = await openChatPages(openApp, conversationId, [ben]);
    const bubble = getButton(page, 'Ana: Legs at six?');

    await bubble.hover();
    const { x, y, width, height } = await bubble.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + width / 2 + 120, y + height / 2, { steps: 10 });
    await page.mouse.up();

    await expect(page.getByText('Replying to Ana')).toBeVisible();
    await expect(getComposer(page)).toBeFocused();
    await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the badge on Home counts unread messages until the chat is read', async ({ openApp }) => {
    const { ana, ben, conversationId } = await createFriendsChat();
    const page = await openApp(ben);
    await sendText(ana, conversationId, 'One');
    await sendText(ana, conversationId, 'Two');
    await expect(getButton(page, 'Inbox, 2 unread')).toBeVisible();

    await page.context().setOffline(true);
    await getButton(page, 'Inbox, 2 unread').click();
    await expect(getButton(page, /^Ana, 2 unread, Two/)).toBeVisible();
    await page.context().setOffline(false);

    await getButton(page, /^Ana, 2 unread/).click();
    await expect(getButton(page, 'Ana: Two')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Ana, Two/)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, 'Inbox')).toBeVisible();
});
