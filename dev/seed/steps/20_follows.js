/** Members follow their gym and a few others. The test logins follow more, and one another. */
import { uniq } from 'es-toolkit';
import { joinIds } from '../../../functions/domain/records.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import createDocuments from '../createDocuments.js';

const FOLLOW_COUNT = 2;
const TEST_LOGIN_FOLLOW_COUNT = 10;

function chooseTargets(follower, { members, accounts, random }) {
    const testLogins = Object.values(accounts);
    const publicMembers = members.filter((member) => !member.isPrivate);
    const homeGym = members.find((member) => member.id === follower.homeGymId);
    const targets = follower.role
        ? [...testLogins, ...random.pickItems(publicMembers, TEST_LOGIN_FOLLOW_COUNT)]
        : [testLogins, publicMembers].flatMap((group) => random.pickItems(group, FOLLOW_COUNT));
    return uniq([homeGym, ...targets]).filter((target) => target !== follower);
}

export default async function seedFollows(town) {
    town.follows = town.members.flatMap((follower) =>
        chooseTargets(follower, town).map((target) => ({
            followerId: follower.id,
            targetId: target.id,
        })),
    );
    await createDocuments(
        town.follows.map((follow) => ({
            path: `follows/${joinIds(follow.followerId, follow.targetId)}`,
            createdAt: town.now - town.random.nextInteger(22 * DAY_MS, 90 * DAY_MS),
            status: 'requested',
            ...follow,
        })),
    );
}
