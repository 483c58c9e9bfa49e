import AxeBuilder from '@axe-core/playwright';
import { addDays, toLocalDate } from '../../functions/domain/time.js';
import { expect, test } from '../support/fixtures.js';
import { addHealthEntry, connectHealth } from '../support/health.js';
import { createMember } from '../support/members.js';

const TRACKER_PATH = '/progress/tracker';

function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

test('acceptance 8: with health permission denied, a manual weight shows on the trend', async ({
    openApp,
}) => {
    const page = await openApp(await createMember(), TRACKER_PATH);
    await connectHealth(page, 'Deny');
    await addHealthEntry(page, 'Weight', '80');
    await page.reload();

    const chart = page.getByRole('img', { name: 'Weight chart, 1 reading, latest 80.0 kg' });
    await expect(chart.locator('circle')).toBeVisible();
    await expect(getButton(page, 'Reconnect')).toBeVisible();
});

for (const [title, dayOffset] of [
    ['Today so far', 0],
    ['Yesterday', -1],
]) {
    test(`acceptance 9: 2,400 in and 2,700 out open the Daily Wrap on "${title}" at −300`, async ({
        openApp,
    }) => {
        const page = await openApp(await createMember(), TRACKER_PATH);
        const date = addDays(toLocalDate(Date.now()), dayOffset);
        await addHealthEntry(page, 'Calories in', '2,400', date);
        await addHealthEntry(page, 'Calories out', '2,700', date);
        await page.getByRole('tab', { name: 'Daily Wrap' }).click();

        await expect(getButton(page, `${title}, choose a day`)).toBeVisible();
        await expect(page.getByRole('group', { name: 'Calorie balance' })).toContainText('−300');
    });
}

test('offline, a manual value overrides the synced one until it is deleted', async ({
    openApp,
}) => {
    const page = await openApp(await createMember(), TRACKER_PATH);
    await connectHealth(page, 'Allow');
    const syncedName = await getButton(page, /^Steps, .*Synced$/).getAttribute('aria-label');
    await page.context().setOffline(true);

    await addHealthEntry(page, 'Steps', '123');
    await getButton(page, 'Steps, 123, Manual').click();
    await getButton(page, 'Today, 123').click();
    await getButton(page, 'Delete entry').click();
    await getButton(page, 'Delete').click();
    await getButton(page, 'Back').click();

    await expect(getButton(page, syncedName)).toBeVisible();
});

test('184 lb stays 184.0 after saving it in kilograms and switching back', async ({ openApp }) => {
    const page = await openApp(await createMember(), '/tracker/weightKg');
    const field = page.getByRole('textbox', { name: 'Weight' });
    await getButton(page, 'Add entry').click();
    await page.getByRole('tab', { name: 'lb' }).click();
    await expect(page.getByRole('tab', { name: 'lb', selected: true })).toBeVisible();
    await field.fill('184');
    await getButton(page, 'Save').click();

    await getButton(page, 'Today, 184.0 lb').click();
    await page.getByRole('tab', { name: 'kg' }).click();
    await expect(field).toHaveValue('83.5');
    await getButton(page, 'Save').click();
    await expect(field).toBeHidden();
    await getButton(page, 'Today, 83.5 kg').click();
    await page.getByRole('tab', { name: 'lb' }).click();

    await expect(field).toHaveValue('184.0');
});

test('a failed write is shown in the form, which keeps its text', async ({ openApp }) => {
    const page = await openApp(await createMember(), TRACKER_PATH);
    await getButton(page, 'Add entry').click();
    await page.evaluate(() => {
        const { setItem } = Storage.prototype;
        Storage.prototype.setItem = function failHealthWrite(key, value) {
            if (key.includes(':health:')) throw new Error('QuotaExceededError');
            setItem.call(this, key, value);
        };
    });
    await page.getByRole('textbox', { name: 'Weight' }).fill('82,4');
    await getButton(page, 'Save').click();

    await expect(page.getByRole('alert')).toContainText('could not be saved');
    await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('82,4');
});

test('returning to the app syncs after access was granted outside it', async ({ openApp }) => {
    const page = await openApp(await createMember(), TRACKER_PATH);
    await connectHealth(page, 'Deny');
    await expect(getButton(page, 'Reconnect')).toBeVisible();
    await page.evaluate(() => {
        localStorage.setItem('sampleHealthSource/access', 'granted');
        document.dispatchEvent(new Event('visibilitychange'));
    });

    await expect(getButton(page, /^Steps, .*Synced$/)).toBeVisible();
});

test('the synced Tracker and Daily Wrap have no WCAG violation on a small phone', async ({
    openApp,
}) => {
    const page = await openApp(await createMember(), TRACKER_PATH, {
        viewport: { width: 320, height: 568 },
    });
    await connectHealth(page, 'Allow');
    for (const name of ['Tracker', 'Daily Wrap']) {
        await page.getByRole('tab', { name }).click();
        await expect(getButton(page, /^Sleep, .*Synced$/)).toBeVisible();
        const { violations } = await new AxeBuilder({ page })
            .withTags(['wcag2a', 'wcag2aa'])
            .analyze();
        expect(violations).toEqual([]);
    }
});
