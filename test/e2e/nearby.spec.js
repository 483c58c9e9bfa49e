import movePosition from '../../dev/seed/movePosition.js';
import { getCell } from '../../functions/domain/grid.js';
import { clickButton } from '../support/accountPages.js';
import { waitForDocument } from '../support/admin.js';
import { getButton } from '../support/editor.js';
import { expect, test } from '../support/fixtures.js';
import { createMemberAt, createUniquePosition, getGeolocationOptions } from '../support/gyms.js';
import { createMember } from '../support/members.js';

const NEARBY_PATH = '/meet/nearby';

test('a wider radius finds a member, shown by band, to follow and message', async ({ openApp }) => {
    const origin = createUniquePosition();
    const [viewer, lifter] = await Promise.all([
        createMember(),
        createMemberAt(movePosition(origin, 18_000)),
    ]);
    const page = await openApp(viewer, NEARBY_PATH, getGeolocationOptions(origin));

    await clickButton(page, 'Widen to 25 km');
    await expect(page.getByRole('heading', { name: '10+ km' })).toBeVisible();
    await clickButton(page, `Follow ${lifter.handle}`);
    await expect(getButton(page, `Following ${lifter.handle}`)).toBeVisible();
    await clickButton(page, `Message ${lifter.handle}`);

    await expect(page).toHaveURL(/\/chat\//);
});

test("turning discovery on in Nearby stores the member's cell", async ({ openApp }) => {
    const origin = createUniquePosition();
    const member = await createMember();
    const page = await openApp(member, NEARBY_PATH, getGeolocationOptions(origin));

    await clickButton(page, 'Turn on');

    expect(await waitForDocument(`positions/${member.id}`)).toMatchObject({
        cell: getCell(origin),
    });
});

test('with location denied, Nearby says why it is needed and recovers once allowed', async ({
    openApp,
}) => {
    const { geolocation } = getGeolocationOptions(createUniquePosition());
    const page = await openApp(await createMember(), NEARBY_PATH, { geolocation, permissions: [] });
    await expect(page.getByText('Liftfolk needs your location to find lifters')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();

    await page.context().grantPermissions(['geolocation']);
    await clickButton(page, 'Try again');

    await expect(page.getByText('No one within 10 km')).toBeVisible();
});
