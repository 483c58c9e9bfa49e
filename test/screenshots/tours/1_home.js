/** Tours of the feed and its sheets, stories and reels. */
import { closeLayer, followLink } from '../steps.js';

export default function listHomeTours({ member, dater, taggedPostId, transformationId, reelId }) {
    return [
        {
            name: '1-home',
            member,
            captures: {
                feed: ['/'],
                activity: [/^Activity/],
                post: [`/post/${taggedPostId}`],
                comments: [/^Comments/],
                'comment-options': [/^Options for/],
                share: [closeLayer, closeLayer, 'Share to chat'],
                save: [closeLayer, /^Save/],
                'tagged-people': [closeLayer, '2 tagged'],
                'post-options': [closeLayer, 'Post options'],
                unfollow: [/^Unfollow/],
                'remove-tag': [closeLayer, 'Post options', 'Remove my tag'],
                'report-reasons': [closeLayer, 'Post options', 'Report'],
                'report-details': [/^Violence/],
                transformation: [closeLayer, followLink(`/post/${transformationId}`)],
            },
        },
        {
            name: '1-video',
            member,
            captures: {
                story: [`/stories/${dater.id}`, 'Pause'],
                'story-options': ['Story options'],
                reels: [`/reels/${reelId}`, 'Pause'],
                'reel-comments': [/^Comments/],
            },
        },
    ];
}
