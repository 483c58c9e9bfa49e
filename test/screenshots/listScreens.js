/** The screens to capture. Each is a path, then the names of the buttons to press there. */

function createScreens(member, stepsByName, options) {
    return Object.entries(stepsByName).map(([name, [path, ...buttons]]) => ({
        name,
        member,
        path,
        buttons,
        ...options,
    }));
}

export default function listScreens(town) {
    const { member, dater, trainer, gym, moderator, chatId, groupId, folderId } = town;
    return [
        ...createScreens(null, {
            '0-welcome': ['/'],
            '0-join': ['/join'],
            '0-sign-in': ['/sign-in'],
            '0-code-sign-in': ['/sign-in/code'],
            '0-password-reset': ['/reset-password'],
            '0-community-rules': ['/community-rules'],
            '0-privacy': ['/privacy'],
            '0-support': ['/support'],
        }),
        ...createScreens(town.onboardingAccount, { '0-profile-setup': ['/'] }),
        ...createScreens(town.bannedMember, { '0-banned': ['/'] }),
        ...createScreens(member, {
            '1-home': ['/'],
            '1-comments': ['/', /^Comments/],
            '1-share': ['/', /^Share/],
            '1-save': ['/', /^Save/],
            '1-activity': ['/', /^Activity/],
            '1-story': [`/stories/${dater.id}`, 'Pause'],
            '1-create': ['/create'],
            '1-inbox': ['/inbox'],
            '1-new-group': ['/inbox/new-group'],
            '1-chat': [`/chat/${chatId}`],
            '1-group-chat': [`/chat/${groupId}`],
            '1-group-settings': [`/chat/${groupId}/settings`],
            '2-explore': ['/explore'],
            '2-search': ['/search'],
            '2-trainer': [`/member/${trainer.id}`],
            '2-followers': [`/member/${member.id}/connections/followers`],
            '3-streak': ['/progress'],
            '3-tracker': ['/progress/tracker', 'Connect health', 'Allow'],
            '3-add-entry': ['/progress/tracker', 'Add entry'],
            '3-daily-wrap': ['/progress/wrap'],
            '4-gym': ['/meet'],
            '4-check-in': ['/meet', 'Check in'],
            '4-nearby': ['/meet/nearby'],
            '5-you': ['/you'],
            '5-edit-profile': ['/edit-profile'],
            '5-saved': ['/saved'],
            '5-folder': [`/saved/${folderId}`],
            '5-settings': ['/settings'],
            '5-notifications': ['/settings/notifications'],
            '5-password': ['/settings/password'],
            '5-blocked': ['/settings/blocked'],
            '5-check-ins': ['/check-ins'],
        }),
        ...createScreens(dater, {
            '4-swipe': ['/meet/swipe'],
            '4-matches': ['/matches'],
            '4-dating-profile': ['/dating-profile'],
        }),
        ...createScreens(trainer, { '5-trainer-editor': ['/trainer-profile'] }),
        ...createScreens(gym, {
            '5-gym-admin': ['/gym-admin'],
            '5-edit-gym': ['/gym-admin/edit'],
            '5-collaborations': ['/collaborations'],
        }),
        ...createScreens(moderator, { '5-moderation': ['/moderation'] }),
        ...createScreens(town.newMember, {
            'empty-home': ['/'],
            'empty-inbox': ['/inbox'],
            'empty-streak': ['/progress'],
            'empty-gym': ['/meet'],
            'empty-swipe': ['/meet/swipe'],
            'empty-saved': ['/saved'],
        }),
        ...createScreens(
            member,
            { 'error-home': ['/'], 'error-explore': ['/explore'] },
            { isServerDown: true },
        ),
    ];
}
