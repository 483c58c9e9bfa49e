/** Settings, Edit Profile, pushes, sign-out and crash reports. */
import { clickButton, expectHome, expectWelcome, getField } from '../support/accountPages.js';
import { listPushTokens } from '../support/accounts.js';
import { readDocument } from '../support/admin.js';
import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';
import { likePost, publishPost } from '../support/posts.js';
import { readCrashes } from '../support/standIns.js';

const getSwitch = (page, name) => page.getByRole('switch', { name });

async function signOut(page) {
    await clickButton(page, 'Sign out');
    await clickButton(page.getByRole('alertdialog'), 'Sign out');
    await expectWelcome(page);
}

test('the switches and the time zone are saved', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/settings', { timezoneId: 'Europe/Berlin' });

    await getSwitch(page, 'Discovery').click();
    await getSwitch(page, 'Private account').click();
    await clickButton(page, 'Notifications');
    await getSwitch(page, 'Streak reminder').click();

    await expect
        .poll(() => readDocument(`users/${member.id}`))
        .toMatchObject({
            discoverable: true,
            mutedNotificationKinds: ['streakReminder'],
            timeZone: 'Europe/Berlin',
        });
    await expect
        .poll(() => readDocument(`profiles/${member.id}`))
        .toMatchObject({ isPrivate: true });
});

test('going public asks first', async ({ openApp }) => {
    const member = await createMember({ isPrivate: true });
    const page = await openApp(member, '/settings');

    await getSwitch(page, 'Private account').click();
    await clickButton(page.getByRole('alertdialog'), 'Go public');

    await expect
        .poll(() => readDocument(`profiles/${member.id}`))
        .toMatchObject({ isPrivate: false });
});

test('a switch that cannot be saved moves back and says why', async ({ openApp }) => {
    const page = await openApp(await createMember(), '/settings');
    await expect(getSwitch(page, 'Private account')).toBeVisible();
    await page.context().setOffline(true);

    await getSwitch(page, 'Private account').click();

    await expect(page.getByText("You're offline. Connect and try again.")).toBeVisible();
    await expect(getSwitch(page, 'Private account')).not.toBeChecked();
});

test("signing out drops the push token and the account's cache", async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/settings');
    const readCache = () =>
        page.evaluate((key) => localStorage.getItem(key), `account:${member.id}:cache`);
    await expect.poll(() => listPushTokens(member)).toHaveLength(1);
    await expect.poll(readCache).not.toBeNull();

    await signOut(page);

    await expect.poll(() => listPushTokens(member)).toEqual([]);
    await expect.poll(readCache).toBeNull();
});

test('signing out offline drops the push token on reconnect', async ({ openApp }) => {
    const member = await createMember();
    const page = await openApp(member, '/settings');
    await expect.poll(() => listPushTokens(member)).toHaveLength(1);
    await page.context().setOffline(true);
    await signOut(page);

    await page.context().setOffline(false);

    await expect.poll(() => listPushTokens(member)).toEqual([]);
});

test('a push shows in the app and opens its subject', async ({ openApp }) => {
    const [author, fan] = await Promise.all([createMember(), createMember()]);
    const post = await publishPost(author);
    const page = await openApp(author, '/settings');
    await expect.poll(() => listPushTokens(author)).toHaveLength(1);

    await likePost(fan, post);
    await clickButton(page, 'Open notification');

    await expect(page).toHaveURL(`/post/${post.id}`);
});

test('Edit Profile keeps its values when a handle is taken, then saves', async ({ openApp }) => {
    const [member, other] = await Promise.all([createMember(), createMember()]);
    const page = await openApp(member, '/edit-profile');
    await getField(page, 'Bio').fill('Never skips legs.');
    await getField(page, 'Handle').fill(other.handle.toUpperCase());
    await clickButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('That handle is taken.');

    await getField(page, 'Handle').fill(`${member.handle}.2`);
    await clickButton(page, 'Save');

    await expectHome(page);
    expect(await readDocument(`profiles/${member.id}`)).toMatchObject({
        handle: `${member.handle}.2`,
        bio: 'Never skips legs.',
    });
});

test('leaving Edit Profile with changes asks first', async ({ openApp }) => {
    const page = await openApp(await createMember(), '/edit-profile');
    await getField(page, 'Bio').fill('Half a thought');

    await clickButton(page, 'Back');
    await clickButton(page, 'Keep editing');
    await expect(getField(page, 'Bio')).toHaveValue('Half a thought');

    await clickButton(page, 'Back');
    await clickButton(page, 'Discard');
    await expectHome(page);
});

test('an uncaught error is reported without its message', async ({ openApp }) => {
    const page = await openApp(null);
    await expectWelcome(page);

    await page.evaluate(() => {
        window.dispatchEvent(new ErrorEvent('error', { error: new URIError('weight 82.4 kg') }));
    });

    await expect
        .poll(readCrashes)
        .toContainEqual(expect.objectContaining({ name: 'URIError', source: 'uncaught' }));
    expect(JSON.stringify(await readCrashes())).not.toContain('82.4 kg');
});
