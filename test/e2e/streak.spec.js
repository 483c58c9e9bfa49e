import { DAY_MS } from '../../functions/domain/time.js';
import { adminDb } from '../support/admin.js';
import { advanceClock, getServerTime } from '../support/clock.js';
import { expect, test } from '../support/fixtures.js';
import { createMember } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { seedStreak } from '../support/streaks.js';

const STREAK_PATH = '/progress/streak';
const IN_UTC = { timezoneId: 'UTC' };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getGroup = (page, name) => page.getByRole('group', { name });
const getRing = (page, progress) =>
    page.getByRole('progressbar', { name: `Challenge, ${progress} days` });

test(
    'acceptance 4: a missed day fails the challenge and offers a restart',
    { tag: '@clock' },
    async ({ openApp }) => {
        const member = await createMember();
        await publishPost(member);
        const page = await openApp(member, STREAK_PATH, IN_UTC);
        await getButton(page, 'Start a challenge').click();
        await getButton(page, 'Start 30-day challenge').click();
        await expect(getRing(page, '1 of 30')).toBeVisible();
        await page.getByRole('tab', { name: 'Tracker' }).click();

        await advanceClock(2 * DAY_MS);
        await page.clock.setSystemTime(await getServerTime());
        await page.getByRole('tab', { name: 'Streak' }).click();

        await expect(page.getByRole('heading', { name: 'Challenge failed' })).toBeVisible();
        await expect(getGroup(page, 'Current streak, 0 days')).toBeVisible();
        await getButton(page, 'Restart challenge').click();
        await expect(getRing(page, '0 of 30')).toBeVisible();
        await expect(getGroup(page, '30-day challenge, Failed, 1 of 30')).toBeVisible();
    },
);

test('a Rest day tapped offline becomes a story that extends the streak with a haptic', async ({
    openApp,
}) => {
    const member = await createMember();
    await seedStreak(member, { firstDaysAgo: 2, dayCount: 2, lengthDays: 45 });
    const page = await openApp(member, STREAK_PATH, IN_UTC);
    await expect(page.getByText(/^Nothing posted yet today\. .+ left\.$/)).toBeVisible();
    const vibrations = [];
    await page.exposeFunction('recordVibration', (pattern) => vibrations.push(pattern));
    await page.evaluate(() => {
        navigator.vibrate = window.recordVibration;
    });
    await page.context().setOffline(true);

    await getButton(page, 'Rest day').click();
    await expect(page.getByText('Your story is pending.')).toBeVisible();
    await page.context().setOffline(false);

    await expect(getGroup(page, 'Current streak, 3 days')).toBeVisible();
    await expect(
        getGroup(page, 'This week').getByRole('img', { name: 'today, posted' }),
    ).toBeVisible();
    await expect.poll(() => vibrations).toHaveLength(1);
    const posts = await adminDb.collection('posts').where('authorId', '==', member.id).get();
    expect(posts.docs.map((post) => post.data())).toMatchObject([
        { type: 'story', state: 'published' },
    ]);
});

test('a completed challenge is celebrated once', async ({ openApp }) => {
    const member = await createMember();
    await seedStreak(member, { firstDaysAgo: 29, dayCount: 29, lengthDays: 30 });
    const page = await openApp(member, STREAK_PATH, IN_UTC);
    await expect(getRing(page, '29 of 30')).toBeVisible();

    await publishPost(member);

    await expect(page.getByText('30 days straight')).toBeVisible();
    await page.reload();
    await getButton(page, 'Start a new challenge').click();
    await expect(page.getByRole('dialog')).toHaveAccessibleName('Start a challenge');
});

test('an abandoned challenge moves to the past and keeps the streak', async ({ openApp }) => {
    const member = await createMember();
    await seedStreak(member, { firstDaysAgo: 2, dayCount: 3, lengthDays: 75 });
    const page = await openApp(member, STREAK_PATH, IN_UTC);

    await getButton(page, 'Abandon challenge').click();
    await getButton(page, 'Abandon').click();

    await expect(getGroup(page, '75-day challenge, Abandoned, 3 of 75')).toBeVisible();
    await expect(getGroup(page, 'Current streak, 3 days')).toBeVisible();
    await expect(getButton(page, 'Start a challenge')).toBeVisible();
});
