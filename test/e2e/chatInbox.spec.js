import { waitForDocument } from '../support/admin.js';
import { createFriendsGroup, getInboxEntryPath, sendText } from '../support/chat.js';
import {
    confirmDialog,
    getMessageList,
    listBubbleLabels,
    openChatPages,
    typeMessage,
} from '../support/chatPages.js';
import { getButton } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';
import { blockMember } from '../support/social.js';

test("a stranger's message from a profile waits under Requests until it is accepted", async ({
    openApp,
}) => {
    const [ana, ben] = await Promise.all([
        createMember({ name: 'Ana' }),
        createMember({ name: 'Ben' }),
    ]);
    const [anaPage, benPage] = await Promise.all([
        openApp(ana, `/member/${ben.id}`),
        openApp(ben, '/inbox'),
    ]);

    await getButton(anaPage, 'Message').click();
    await typeMessage(anaPage, 'Need a spotter?');
    await expect(getButton(anaPage, 'Add a photo')).toHaveCount(0);

    await expect(benPage.getByRole('tab', { name: 'Requests (1)' })).toBeVisible();
    await expect(benPage.getByText('No chats yet')).toBeVisible();
    await benPage.getByRole('tab', { name: 'Requests (1)' }).click();
    await getButton(benPage, /^Ana, 1 unread, Need a spotter/).click();
    await getButton(benPage, 'Accept').click();

    await expect(getButton(anaPage, 'Add a photo')).toBeVisible();
});

test('a member creates, renames, adds to, mutes and leaves a group', async ({ openApp }) => {
    const { ana } = await createFriendsGroup();
    const page = await openApp(ana, '/inbox');

    await test.step('create', async () => {
        await getButton(page, 'New chat').click();
        await getButton(page, 'New group').click();
        await page.getByRole('textbox', { name: 'Group name' }).fill('Rowers');
        await getButton(page, 'Choose people').click();
        await page.getByRole('checkbox', { name: /Ben/ }).click();
        await getButton(page, 'Done').click();
        await getButton(page, 'Create group').click();
        await expect(getMessageList(page)).toContainText('You created the group');
    });
    const conversationId = page.url().split('/').at(-1);

    await test.step('rename', async () => {
        await getButton(page, 'Group Settings').click();
        await getButton(page, 'Change name').click();
        await page.getByRole('textbox', { name: 'Group name' }).fill('Early rowers');
        await getButton(page, 'Save').click();
        await expect(page.getByRole('heading', { name: 'Early rowers' })).toBeVisible();
    });

    await test.step('add', async () => {
        await getButton(page, 'Add people').click();
        await page.getByRole('checkbox', { name: /Cho/ }).click();
        await getButton(page, 'Add').click();
        await expect(page.getByText('3 of 50')).toBeVisible();
    });

    await test.step('mute', async () => {
        await page.getByRole('switch', { name: 'Mute' }).click();
        await waitForDocument(getInboxEntryPath(ana, conversationId), ({ isMuted }) => isMuted);
    });

    await test.step('leave', async () => {
        await getButton(page, 'Leave group').click();
        await confirmDialog(page, 'Leave');
        await expect(getButton(page, /^Leg day/)).toBeVisible();
        await expect(getButton(page, /^Early rowers/)).toHaveCount(0);
    });
});

test('an open group hides a blocked member, and closes when its reader leaves elsewhere', async ({
    openApp,
}) => {
    const { ana, ben, cho, conversationId } = await createFriendsGroup();
    await sendText(ana, conversationId, 'Nine?');
    await sendText(cho, conversationId, 'Ten');
    const [page] = await openChatPages(openApp, conversationId, [ben]);
    await expect.poll(() => listBubbleLabels(page)).toEqual(['Ana: Nine?', 'Cho: Ten']);

    await blockMember(cho, ben);
    await expect.poll(() => listBubbleLabels(page)).toEqual(['Ana: Nine?']);

    await ben.call('chat', 'leaveGroup', { conversationId });
    await expect(page.getByText('This chat is no longer available.')).toBeVisible();
});
