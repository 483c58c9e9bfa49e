import { deleteDoc, doc } from 'firebase/firestore';
import { adminDb, waitForDeletion } from '../support/admin.js';
import { downloadMedia, hasMedia } from '../support/media.js';
import { createMember } from '../support/members.js';
import { addComment, publishPost } from '../support/posts.js';
import { publishReel } from '../support/reelsAndStories.js';

let author;
let reporter;
let post;

function submitReport(member, overrides) {
    return member.call('moderation', 'submitReport', {
        targetType: 'post',
        targetId: post.id,
        reason: 'spam',
        ...overrides,
    });
}

async function readReports(targetId) {
    const { docs } = await adminDb.collection('reports').where('targetId', '==', targetId).get();
    return docs.map((report) => report.data());
}

beforeAll(async () => {
    [author, reporter] = await Promise.all([createMember({ hasPhoto: true }), createMember()]);
});

beforeEach(async () => {
    post = await publishPost(author, { caption: 'Buy my pills' });
});

test('a report names both members and holds the reason and the text', async () => {
    await submitReport(reporter, { details: ' Third time today. ' });
    expect(await readReports(post.id)).toMatchObject([
        {
            reporterId: reporter.id,
            targetUserId: author.id,
            reason: 'spam',
            details: 'Third time today.',
            state: 'open',
            content: { text: 'Buy my pills' },
        },
    ]);
});

test('a reported photo outlives the deletion of its post', async () => {
    const originalBytes = await downloadMedia(post.media[0].id);
    await submitReport(reporter);

    await deleteDoc(doc(author.db, `posts/${post.id}`));
    await waitForDeletion(`media/${post.media[0].id}`);

    const [{ content }] = await readReports(post.id);
    expect(await downloadMedia(content.media[0].id)).toEqual(originalBytes);
});

test("a reported reel's poster outlives the deletion of the reel", async () => {
    const reel = await publishReel(author);
    await submitReport(reporter, { targetId: reel.id });
    await deleteDoc(doc(author.db, `posts/${reel.id}`));
    await waitForDeletion(`media/${reel.media[0].posterId}`);

    const [{ content }] = await readReports(reel.id);
    expect(await hasMedia(content.media[0].posterId)).toBe(true);
});

test('simultaneous reports of one photo share one copy', async () => {
    const secondReporter = await createMember();
    await Promise.all([submitReport(reporter), submitReport(secondReporter)]);

    const [first, second] = await readReports(post.id);
    expect(first.content.media[0].id).toBe(second.content.media[0].id);
});

test('repeating a report adds no second one', async () => {
    await submitReport(reporter);
    await submitReport(reporter);
    expect(await readReports(post.id)).toHaveLength(1);
});

test('a retry that overlaps the first call adds no second report', async () => {
    await Promise.all([submitReport(reporter), submitReport(reporter)]);

    expect(await readReports(post.id)).toHaveLength(1);
});

test('a reported comment is copied', async () => {
    const targetId = await addComment(author, post, 'DM me for pills');
    await submitReport(reporter, { targetType: 'comment', targetId });
    expect(await readReports(targetId)).toMatchObject([{ content: { text: 'DM me for pills' } }]);
});

test('a reported profile is copied', async () => {
    await submitReport(reporter, { targetType: 'user', targetId: author.id });
    expect(await readReports(author.id)).toMatchObject([
        { content: { text: `@${author.handle}\n${author.name}`, media: [{ kind: 'image' }] } },
    ]);
});

test('a member cannot report their own post', async () => {
    await expect(submitReport(author)).rejects.toThrow("You can't report yourself.");
});

test('a report without a reason is refused', async () => {
    await expect(submitReport(reporter, { reason: null })).rejects.toThrow('Choose a reason.');
});
