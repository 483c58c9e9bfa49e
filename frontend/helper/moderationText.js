/** The words for reported targets and moderators' decisions. */
import { REPORT_REASON_LABELS } from '../../functions/domain/reportSchemas.js';

export const TARGET_LABELS = {
    post: 'Post',
    comment: 'Comment',
    user: 'Profile',
    message: 'Message',
    datingCard: 'Dating card',
};

/** Names what Remove takes down. A profile keeps its name and handle. */
export function getRemovedNoun(targetType) {
    return targetType === 'user' ? 'photo and bio' : TARGET_LABELS[targetType].toLowerCase();
}

export function describeViolation(reason = 'other') {
    const sentence = 'A moderator found that it broke the community rules';
    return reason === 'other'
        ? `${sentence}.`
        : `${sentence}: ${REPORT_REASON_LABELS[reason].toLowerCase()}.`;
}

export function describeDecision({ action, targetType }) {
    if (action === 'remove') return `Removed ${getRemovedNoun(targetType)}`;
    return action === 'ban' ? 'Banned account' : 'Dismissed';
}

/** @param member A member summary, or null if the account was deleted. */
export function formatHandle(member) {
    return member ? `@${member.handle}` : 'Deleted account';
}
