import { adminDb, waitForDocument } from '../support/admin.js';
import { expect, test } from '../support/fixtures.js';
import { createMember, createUniqueName, followMember } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';

const CAPTION = 'Paused squats at 100.';
const UNAVAILABLE_MESSAGE = 'This account is unavailable.';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const confirmDialog = (page, name) => getButton(page.getByRole('alertdialog'), name).click();

async function createAuthorAndViewer(authorOptions) {
    const [author, viewer] = await Promise.all([createMember(authorOptions), createMember()]);
    return { author, viewer, post: await publishPost(author, { caption: CAPTION }) };
}

test('a follow request is approved, and the follower is then removed', async ({ openApp }) => {
    const { author, viewer } = await createAuthorAndViewer({ isPrivate: true });
    const [viewerPage, authorPage] = await Promise.all([
        openApp(viewer, `/member/${author.id}`),
        openApp(author),
    ]);

    await getButton(viewerPage, `Follow ${author.handle}`).click();
    await expect(getButton(viewerPage, `Requested ${author.handle}`)).toBeVisible();

    await getButton(authorPage, 'Activity, 1 unread').click();
    await getButton(authorPage, `Approve ${viewer.handle}`).click();
    await expect(viewerPage.getByRole('link', { name: CAPTION })).toBeVisible();
    await expect(getButton(viewerPage, 'Followers, 1')).toBeVisible();

    await getButton(authorPage, 'Follow requests').click();
    await authorPage.getByRole('tab', { name: 'Followers' }).click();
    await getButton(authorPage, `Remove ${viewer.handle}`).click();
    await confirmDialog(authorPage, 'Remove');
    await expect(authorPage.getByText('No followers yet.')).toBeVisible();
    await expect(viewerPage.getByText('This account is private')).toBeVisible();
    await expect(viewerPage.getByRole('link', { name: CAPTION })).toBeHidden();
});

test('a block hides both members from each other until it is lifted', async ({ openApp }) => {
    const { author, viewer, post } = await createAuthorAndViewer();
    await followMember(viewer, author);
    await waitForDocument(`timelineEntries/${viewer.id}_${post.id}`);
    const page = await openApp(viewer);

    await page.getByRole('link', { name: author.handle }).click();
    await getButton(page, 'Profile options').click();
    await getButton(page, 'Block').click();
    await confirmDialog(page, 'Block');
    await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(page.getByText('Follow people or gyms to fill your feed.')).toBeVisible();

    const blockedPage = await openApp(author, `/member/${viewer.id}`);
    await expect(blockedPage.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

    await page.goto('/settings/blocked');
    await getButton(page, `Unblock ${author.handle}`).click();
    await confirmDialog(page, 'Unblock');
    await expect(page.getByText('No one is blocked')).toBeVisible();
});

test('a malformed profile link shows the unavailable state', async ({ openApp }) => {
    const page = await openApp(await createMember(), '/member/a%2Fb');
    await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
});

test('a member is found by an unaccented prefix and opened', async ({ openApp }) => {
    const surname = createUniqueName('Nowak');
    const { viewer } = await createAuthorAndViewer({ name: `Łucja ${surname}` });
    const page = await openApp(viewer, '/search');

    await page.getByRole('searchbox').fill(`luc ${surname}`);
    await page.getByRole('radio', { name: 'Members' }).click();
    await page.getByRole('link', { name: surname }).click();
    await page.getByRole('link', { name: CAPTION }).click();

    await expect(page.getByRole('article')).toContainText(CAPTION);
});

test('suggestions stay after the first follow, until the feed is asked for', async ({
    openApp,
}) => {
    const gym = await createMember({ type: 'gym' });
    const [member, gymMate] = await Promise.all([
        createMember({ homeGymId: gym.id }),
        createMember({ homeGymId: gym.id }),
        publishPost(gym, { caption: CAPTION }),
    ]);
    const page = await openApp(member);

    await getButton(page, `Follow ${gym.handle}`).click();
    await waitForDocument(`users/${member.id}`, (user) => user.timelineVersion > 0);
    await getButton(page, `Follow ${gymMate.handle}`).click();
    await getButton(page, 'Show my feed').click();

    await expect(page.getByRole('article')).toContainText(CAPTION);
});

test('a follow made offline is sent on reconnecting', async ({ openApp }) => {
    const [author, viewer] = await Promise.all([createMember(), createMember()]);
    const page = await openApp(viewer, `/member/${author.id}`);
    await expect(getButton(page, 'Followers, 0')).toBeVisible();

    await page.context().setOffline(true);
    await getButton(page, `Follow ${author.handle}`).click();
    await expect(getButton(page, `Following ${author.handle}`)).toBeVisible();
    await page.context().setOffline(false);

    await expect(getButton(page, 'Followers, 1')).toBeVisible();
});

test('opening Activity clears the badge, and a row opens its subject', async ({ openApp }) => {
    const { author, viewer, post } = await createAuthorAndViewer();
    await addComment(viewer, post, 'Great depth.');
    const page = await openApp(author);

    await getButton(page, 'Activity, 1 unread').click();
    await page.getByRole('link', { name: `${viewer.handle} commented` }).click();
    await expect(page.getByRole('dialog', { name: 'Comments' })).toContainText('Great depth.');

    await page.goBack();
    await expect(getButton(page, 'Activity')).toBeVisible();
});

test('an author edits a caption and then deletes the post', async ({ openApp }) => {
    const { author } = await createAuthorAndViewer();
    const page = await openApp(author, '/you');
    await page.getByRole('link', { name: CAPTION }).click();

    await getButton(page, 'Post options').click();
    await getButton(page, 'Edit caption').click();
    await page.getByRole('textbox', { name: 'Caption' }).fill('Paused squats at 105.');
    await getButton(page.getByRole('dialog', { name: 'Edit caption' }), 'Save').click();
    await expect(page.getByRole('article')).toContainText('Paused squats at 105.');

    await getButton(page, 'Post options').click();
    await getButton(page, 'Delete post').click();
    await confirmDialog(page, 'Delete');
    await getButton(page, 'Back').click();
    await expect(page.getByText('No posts yet')).toBeVisible();
});

test('an author reports and removes a comment under their post', async ({ openApp }) => {
    const { author, viewer, post } = await createAuthorAndViewer();
    const commentId = await addComment(viewer, post, 'Buy my pills');
    const page = await openApp(author, `/post/${post.id}?sheet=comments`);
    const optionsButton = getButton(page, `Options for ${viewer.handle}'s comment`);

    await optionsButton.click();
    await getButton(page, 'Report').click();
    await getButton(page, 'Spam or scam').click();
    await getButton(page, 'Send report').click();
    await expect(getButton(page, `Block ${viewer.handle}`)).toBeVisible();
    await getButton(page, 'Done').click();

    await optionsButton.click();
    await getButton(page, 'Delete comment').click();
    await confirmDialog(page, 'Delete');
    await expect(page.getByText('No comments yet.')).toBeVisible();

    const reports = await adminDb.collection('reports').where('targetId', '==', commentId).get();
    expect(reports.docs.map((report) => report.get('content.text'))).toEqual(['Buy my pills']);
});
