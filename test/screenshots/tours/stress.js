/** Tours at 130% text size under a notch: the longest handles and texts, and the densest screens. */
import { closeLayer, followLink, pickPhotos, scrollToEnd, waitForLayer } from '../steps.js';

const TEXT_SCALE = 1.3;
const NOTCH_INSETS = { top: 47, bottom: 34 };

export default function listStressTours({ stress, member: seededMember }) {
    const { member, friend, chatId, groupId } = stress;
    const tours = [
        {
            name: 'stress-home',
            member,
            captures: {
                feed: ['/'],
                activity: [/^Activity/],
                comments: [closeLayer, /^Comments/],
                'delete-comment': [/^Options for/, 'Delete comment'],
                highlight: [closeLayer, closeLayer, 'Watch highlight reel'],
                'post-options': [closeLayer, 'Post options'],
                'report-receipt': ['Report', 'Something else', 'Send report'],
                block: [/^Block/],
                story: [`/stories/${friend.id}`, 'Pause'],
                'story-caption': [/^Five sets/],
                'own-story': [`/stories/${member.id}`, 'Pause'],
                'story-viewers': [/^Seen by/],
                'delete-story': [closeLayer, 'Delete story'],
            },
        },
        {
            name: 'stress-chat',
            member,
            captures: {
                inbox: ['/inbox'],
                vanish: [followLink(`/chat/${chatId}`)],
                'view-once': [/view once$/],
                'group-settings': [followLink(`/chat/${groupId}/settings`)],
            },
        },
        {
            name: 'stress-people',
            member,
            captures: {
                gym: ['/meet'],
                'training-now': [scrollToEnd],
                'edit-check-in': ['Edit check-in'],
                nearby: [closeLayer, 'Nearby'],
                swipe: ['Swipe'],
                you: ['You'],
                followers: [/^Followers/],
                saved: ['Back', 'Saved'],
                'saved-posts': [/^Wednesday/, /^Five sets/],
                trainer: [followLink(`/member/${friend.id}`)],
                collaborations: [followLink('/collaborations')],
            },
        },
        { name: 'stress-match', member: friend, captures: { prompt: ['/matches', waitForLayer] } },
        {
            name: 'stress-text',
            member: seededMember,
            captures: {
                streak: ['/progress'],
                calendar: [scrollToEnd],
                tracker: ['Tracker', 'Connect health', 'Allow'],
                'add-entry': ['Add entry'],
                history: [closeLayer, /^Weight trend/],
                wrap: ['Back', 'Daily Wrap'],
                settings: [followLink('/settings')],
                request: [followLink('/inbox'), /^Requests/, /^Finn/],
                create: [followLink('/create')],
                editor: [pickPhotos('barbell'), 'Story', 'Crop'],
                details: ['Details'],
            },
        },
        {
            name: 'stress-signed-out',
            member: null,
            captures: { welcome: ['/'], join: ['Sign up'] },
        },
    ];
    return tours.map((tour) => ({ ...tour, textScale: TEXT_SCALE, insets: NOTCH_INSETS }));
}
