import { adminDb, waitForDocument } from '../support/admin.js';
import { createGym } from '../support/gyms.js';
import { createMember, followMember, requestFollow } from '../support/members.js';
import { publishPost } from '../support/posts.js';
import { blockMember } from '../support/social.js';
import {
    getActualResults,
    getExpectedResults,
    VISIBILITY_CASES,
} from '../support/visibilityCases.js';
import allSurfaces from './visibilitySurfaces.js';

let bystander;
let bystanderPost;
let gym;

beforeAll(async () => {
    [bystander, gym] = await Promise.all([createMember(), createGym()]);
    bystanderPost = await publishPost(bystander);
});

async function createScene(surfaces) {
    const [viewer, owner] = await Promise.all([createMember(), createMember()]);
    const post = await publishPost(owner, { gymId: gym.id });
    const scene = { viewer, owner, post, bystander, bystanderPost, gym };
    await Promise.all(surfaces.map((surface) => surface.setUp?.(scene)));
    return scene;
}

async function applyCase({ viewer, owner, post }, visibilityCase) {
    const { isPrivate, follow, isFollowedByOwner, blocker, status } = visibilityCase;
    const profileRef = adminDb.doc(`profiles/${owner.id}`);
    if (isPrivate) await profileRef.update({ isPrivate });
    if (follow === 'requested') await requestFollow(viewer, owner);
    if (follow === 'active') {
        await followMember(viewer, owner);
        await waitForDocument(`timelineEntries/${viewer.id}_${post.id}`);
    }
    if (isFollowedByOwner) await followMember(owner, viewer);
    if (blocker === 'viewer') await blockMember(viewer, owner);
    if (blocker === 'owner') await blockMember(owner, viewer);
    if (status) {
        await adminDb.doc(`users/${owner.id}`).update({ status });
        await profileRef.update({ status });
    }
}

test.each(VISIBILITY_CASES)(
    'the server gives $title visibility "$expected"',
    async (visibilityCase) => {
        const surfaces = allSurfaces.filter(
            ({ needsFollow }) => !needsFollow || visibilityCase.follow === 'active',
        );
        const scene = await createScene(surfaces);

        await applyCase(scene, visibilityCase);

        expect(await getActualResults(surfaces, scene)).toEqual(
            getExpectedResults(surfaces, visibilityCase),
        );
    },
);
