/** The kinds of push notification. firestore.rules lists the same keys. */
export const NOTIFICATION_KIND_LABELS = {
    like: 'Likes',
    comment: 'Comments',
    follow: 'Follows and requests',
    tag: 'Tags',
    message: 'Messages',
    match: 'Matches',
    gymInvitation: 'Gym invitations',
    spotRequest: 'Spot requests',
    streakReminder: 'Streak reminder',
};

export const NOTIFICATION_KINDS = Object.keys(NOTIFICATION_KIND_LABELS);

/** Every kind is on until the member mutes it. */
export function isNotificationEnabled(user, kind) {
    return !user.mutedNotificationKinds?.includes(kind);
}
