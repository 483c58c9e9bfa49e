/** Follow requests, an approval and a block. Only the last day of Activity stays unread. */
import { joinIds } from '../../../functions/domain/records.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { adminDb } from '../../stack/admin.js';
import createDocuments from '../createDocuments.js';
import runAction from '../runAction.js';

function buildRequest(follower, target, createdAt) {
    return {
        path: `follows/${joinIds(follower.id, target.id)}`,
        followerId: follower.id,
        targetId: target.id,
        status: 'requested',
        createdAt,
    };
}

function listNonFollowers(target, { members, follows }) {
    const isFollower = ({ id }) =>
        follows.some(({ followerId, targetId }) => followerId === id && targetId === target.id);
    return members.filter(
        (member) => member.type === 'member' && !member.role && !isFollower(member),
    );
}

export default async function seedSocial(town) {
    const { accounts, getMember, now, random } = town;
    const { member, moderator } = accounts;
    const [blocked, ...requesters] = random.pickItems(listNonFollowers(moderator, town), 3);

    await adminDb.doc(`profiles/${moderator.id}`).update({ isPrivate: true });
    await createDocuments([
        ...requesters.map((requester, index) =>
            buildRequest(requester, moderator, now - (index + 1) * HOUR_MS),
        ),
        buildRequest(member, getMember('maeve.oc'), now - 5 * HOUR_MS),
        buildRequest(member, getMember('sasha.v'), now - 3 * HOUR_MS),
        buildRequest(random.pickItem(listNonFollowers(member, town)), member, now - HOUR_MS),
    ]);
    await runAction(getMember('sasha.v'), 'follows', 'approveFollower', { userId: member.id });
    await runAction(moderator, 'blocks', 'blockMember', { userId: blocked.id });

    for (const account of Object.values(accounts)) {
        await runAction(account, 'activity', 'markActivityRead', { until: now - DAY_MS });
    }
}
