import createDocuments from '../../dev/seed/createDocuments.js';
import movePosition from '../../dev/seed/movePosition.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { clickButton, expectHome, getField } from '../support/accountPages.js';
import { readDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import { getButton, startDraft } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import {
    checkIn,
    createDiscoverableMember,
    createGym,
    generateTrainingMembers,
    getGeolocationOptions,
} from '../support/gyms.js';
import { createMember, createUniqueName, registerAccount } from '../support/members.js';
import { generateQuadrantPhoto } from '../support/photos.js';
import { publishPost } from '../support/posts.js';

const CAPTION = 'Deadlift night';

const getTrainingNow = (page) => page.getByRole('region', { name: 'Training now' });
const getLink = (scope, name) => scope.getByRole('link', { name });
const clickRadio = (page, name) => page.getByRole('radio', { name }).click();
const confirmDialog = (page, name) => clickButton(page.getByRole('alertdialog'), name);

async function openCheckInSheet(page) {
    await clickButton(page, 'Check in');
    return page.getByRole('dialog', { name: 'Check in at Ironworks' });
}

test(
    'acceptance 7: a check-in shows under training now for others, and is gone after 2 h',
    { tag: '@clock' },
    async ({ openApp }) => {
        const gym = await createGym();
        const [lifter, viewer] = await Promise.all([
            createDiscoverableMember({ name: 'Ana Ribeiro', homeGymId: gym.id }),
            createMember({ homeGymId: gym.id }),
        ]);
        const viewerPage = await openApp(viewer);
        await viewerPage.clock.install();
        await viewerPage.getByRole('tab', { name: 'Meet' }).click();
        await expect(getTrainingNow(viewerPage)).toContainText('No check-ins to show');
        const lifterPage = await openApp(lifter, '/meet', getGeolocationOptions(gym.position));

        const sheet = await openCheckInSheet(lifterPage);
        await clickRadio(sheet, 'Pull');
        await clickButton(sheet, 'Check in');
        await expect(getButton(lifterPage, 'Check out')).toBeVisible();

        // Moving the page's clock runs its next poll.
        await viewerPage.clock.fastForward(MINUTE_MS);
        await expect(getLink(getTrainingNow(viewerPage), 'Ana Ribeiro')).toContainText('Pull');

        await advanceClock(2 * HOUR_MS);
        await viewerPage.clock.fastForward(MINUTE_MS);
        await expect(getTrainingNow(viewerPage)).toContainText('No check-ins to show');
    },
);

test('See all opens everyone who is training now', async ({ openApp }) => {
    const [gym, viewer] = await Promise.all([createGym(), createMember()]);
    await generateTrainingMembers(gym, 4);
    const page = await openApp(viewer, `/gym/${gym.id}`);

    await clickButton(page, 'See all 4');

    await expect(getLink(page, /Lifter \d+/)).toHaveCount(4);
});

test('the check-in sheet explains denied, inaccurate and distant locations', async ({
    openApp,
}) => {
    const [gym, lifter] = await Promise.all([createGym(), createMember()]);
    const page = await openApp(lifter, `/gym/${gym.id}`, { permissions: [] });
    const sheet = await openCheckInSheet(page);
    const position = movePosition(gym.position, 301);

    await clickButton(sheet, 'Check in');
    await expect(sheet.getByRole('alert')).toContainText('Location is off.');

    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation(getGeolocationOptions(position, 2000).geolocation);
    await clickButton(sheet, 'Check in');
    await expect(sheet.getByRole('alert')).toContainText('only accurate to 2 km');

    await page.context().setGeolocation(getGeolocationOptions(position).geolocation);
    await clickButton(sheet, 'Check in');
    await expect(sheet.getByRole('alert')).toContainText("You're 301 m from Ironworks.");
});

test('a member chooses a gym, turns discovery on, asks for a spot and checks out', async ({
    openApp,
}) => {
    const [gym, lifter] = await Promise.all([
        createGym({ name: createUniqueName('Ironworks') }),
        createMember(),
    ]);
    const page = await openApp(lifter, '/meet', getGeolocationOptions(gym.position));
    await clickButton(page, 'Find your gym');
    await page.getByRole('searchbox').fill(gym.name);
    await clickRadio(page, gym.name);

    const sheet = await openCheckInSheet(page);
    await expect(sheet.getByText('nobody will see your check-in')).toBeVisible();
    await clickButton(sheet, 'Turn on');
    await expect(getButton(sheet, 'Turn on')).toBeHidden();
    await clickButton(sheet, 'Check in');
    await page.getByRole('switch', { name: 'Needs a spot' }).click();
    await expect(getTrainingNow(page)).toContainText('Needs a spot');

    await clickButton(page, 'Check out');
    await expect(getTrainingNow(page)).toContainText('No check-ins to show');
    await page.goto('/check-ins');
    await expect(getLink(page, `${gym.name}, 1 min`)).toBeVisible();
});

test('a past check-in at a deleted gym does not open a page', async ({ openApp }) => {
    const member = await createMember();
    const at = new Date();
    const fields = { userId: member.id, gymId: null, gymName: 'Deleted gym', at, endedAt: at };
    await createDocuments([{ path: `checkIns/${member.id}`, ...fields }]);

    const page = await openApp(member, '/check-ins');

    await expect(getLink(page, 'Deleted gym')).toBeDisabled();
});

test('a member becomes a trainer, and the gym removes the affiliation', async ({ openApp }) => {
    const [gym, member] = await Promise.all([
        createGym({ name: createUniqueName('Ironworks') }),
        createMember(),
    ]);
    const page = await openApp(member, '/you');
    await clickButton(page, 'Settings');
    await clickButton(page, 'Become a trainer');

    await page.getByRole('checkbox', { name: 'Mobility' }).click();
    await getField(page, 'Add your own').fill(' #Strongman ');
    await clickButton(page, 'Link a gym');
    await page.getByRole('searchbox').fill(gym.name);
    await clickRadio(page, gym.name);
    await clickButton(page, 'Become a trainer');
    await expect(getButton(page, 'Trainer profile')).toBeVisible();
    await clickButton(page, 'Back');
    await getLink(page, `Coaches at ${gym.name}`).click();
    await clickRadio(page, 'Trainers');
    await expect(getLink(page, member.name)).toContainText('Mobility · Strongman');

    const gymPage = await openApp(gym, '/gym-admin/trainers');
    await clickButton(gymPage, `Remove ${member.handle}`);
    await confirmDialog(gymPage, 'Remove');
    await expect(gymPage.getByText('No trainers yet')).toBeVisible();
});

test('an invited creator accepts, and their collaborative post reaches the Gym Page', async ({
    openApp,
}) => {
    const [gym, creator] = await Promise.all([createGym(), createMember()]);
    const gymPage = await openApp(gym, '/collaborations');
    await clickButton(gymPage, 'Invite a creator');
    await gymPage.getByRole('searchbox').fill(creator.handle);
    await clickButton(gymPage, `Invite ${creator.handle}`);
    await expect(gymPage.getByRole('heading', { name: 'Sent' })).toBeVisible();

    const page = await openApp(creator);
    await clickButton(page, 'Activity, 1 unread');
    await getLink(page, 'invited you to collaborate').click();
    await clickButton(page, `Accept collaboration with ${gym.handle}`);
    await expect(page.getByRole('heading', { name: 'Collaborating' })).toBeVisible();
    await page.goto('/');
    await startDraft(page, await generateQuadrantPhoto());
    await clickButton(page, 'Next');
    await getField(page, 'Caption').fill(CAPTION);
    await clickButton(page, 'Collaborator');
    await clickRadio(page, gym.handle);
    await clickButton(page, 'Publish');

    await getLink(page, `with ${gym.handle}`).click();
    await expect(getLink(page, CAPTION)).toBeVisible();
});

test('a gym opens its page from a tag and hides that post', async ({ openApp }) => {
    const [gym, member] = await Promise.all([createGym(), createMember()]);
    const post = await publishPost(member, { gymId: gym.id, caption: CAPTION });
    const page = await openApp(gym, `/post/${post.id}`);

    await getLink(page, 'Ironworks').click();
    await getLink(page, CAPTION).click();
    await clickButton(page, 'Post options');
    await clickButton(page, 'Hide from gym page');
    await clickButton(page, 'Back');

    await expect(page.getByText('No posts yet')).toBeVisible();
});

test('Gym Admin shows totals, and warns before moving beside a similar gym', async ({
    openApp,
}) => {
    const [gym, similarGym, member] = await Promise.all([
        createGym(),
        createGym({ name: 'Iron Works Gym' }),
        createMember(),
    ]);
    await checkIn(member, gym);
    const { lat, lng } = movePosition(similarGym.position, 100);
    const page = await openApp(gym, '/meet');
    await clickButton(page, 'Gym Admin');
    await expect(page.getByRole('img', { name: /, 1 check-in$/ })).toBeVisible();

    await clickButton(page, 'Edit gym');
    await getField(page, 'Latitude').fill(String(lat));
    await getField(page, 'Longitude').fill(String(lng));
    await clickButton(page, 'Save');
    await expect(page.getByRole('alertdialog')).toContainText('Iron Works Gym');
    await confirmDialog(page, 'Save anyway');

    await expect(page.getByText('Gym saved')).toBeVisible();
    expect(await readDocument(`gyms/${gym.id}`)).toMatchObject({ lat, lng });
});

test('Profile Setup warns before creating a gym beside a similar one', async ({ openApp }) => {
    const [similarGym, account] = await Promise.all([createGym(), registerAccount()]);
    const page = await openApp(account);

    await clickRadio(page, 'Gym');
    await getField(page, 'Gym name').fill('The Ironworks');
    await getField(page, 'Handle').fill(createUniqueName());
    await getField(page, 'Address').fill('12 Foundry Lane');
    await getField(page, 'Latitude').fill(String(similarGym.position.lat));
    await getField(page, 'Longitude').fill(String(similarGym.position.lng));
    await clickButton(page, 'Finish');
    await confirmDialog(page, 'Save anyway');

    await expectHome(page);
});
