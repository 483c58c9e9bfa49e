/**
 * What can be reported, by target type. Each loader is `(targetId, context)` and returns null if
 * the reporter cannot see the target. Otherwise it returns `{ userId, text, media }`: the member
 * responsible, and the content to copy. A media item is `{ id, kind, thumbnailId?, … }`.
 */
import loadReportedMessage from '../chat/loadReportedMessage.js';
import loadReportedCard from '../dating/cards/loadReportedCard.js';
import loadPostViews from '../posts/loadPostViews.js';
import loadVisibleProfiles from '../profiles/loadVisibleProfiles.js';
import loadRecord from '../runtime/loadRecord.js';

async function loadReportedPost(postId, context) {
    const [post] = await loadPostViews([postId], context);
    return post ? { userId: post.authorId, text: post.caption, media: post.media } : null;
}

async function loadReportedComment(commentId, context) {
    const comment = await loadRecord('comments', commentId);
    if (!comment) return null;
    const [post] = await loadPostViews([comment.postId], context);
    return post ? { userId: comment.userId, text: comment.text, media: [] } : null;
}

async function loadReportedProfile(userId, { viewer }) {
    const profile = (await loadVisibleProfiles([userId], viewer)).get(userId);
    if (!profile) return null;
    return {
        userId,
        text: [`@${profile.handle}`, profile.name, profile.bio].filter(Boolean).join('\n'),
        media: profile.photo ? [{ ...profile.photo, kind: 'image' }] : [],
    };
}

export default {
    post: loadReportedPost,
    comment: loadReportedComment,
    user: loadReportedProfile,
    message: loadReportedMessage,
    datingCard: loadReportedCard,
};
