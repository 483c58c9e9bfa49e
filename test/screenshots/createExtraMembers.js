/** Creates the accounts whose states the seed lacks: new, banned, moderated and ended challenges. */
import { createDater } from '../support/dating.js';
import { createGym } from '../support/gyms.js';
import { createMember, registerAccount } from '../support/members.js';
import { banMember, decideCase, reportTarget } from '../support/moderation.js';
import { publishPost } from '../support/posts.js';
import { seedStreak } from '../support/streaks.js';

async function createMemberWith(prepareMember) {
    const member = await createMember();
    await prepareMember(member);
    return member;
}

async function removeOnePost(moderator, author) {
    const post = await publishPost(author);
    await decideCase(moderator, await reportTarget(moderator, 'post', post.id), 'remove');
}

export default async function createExtraMembers() {
    const moderator = await createMember({ type: 'moderator' });
    return {
        onboardingAccount: await registerAccount(),
        newMember: await createMember(),
        newGym: await createGym({ name: 'Harbour Barbell' }),
        loneDater: await createDater(),
        bannedMember: await createMemberWith((member) => banMember(moderator, member)),
        moderatedMember: await createMemberWith((member) => removeOnePost(moderator, member)),
        completedChallenger: await createMemberWith((member) =>
            seedStreak(member, { firstDaysAgo: 29, dayCount: 30, lengthDays: 30 }),
        ),
        failedChallenger: await createMemberWith((member) =>
            seedStreak(member, { firstDaysAgo: 14, dayCount: 12, lengthDays: 30 }),
        ),
    };
}
