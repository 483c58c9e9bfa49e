/** Tours of the Gym Page, Nearby and dating. */
import { closeLayer, denyLocation, followLink, scrollToEnd } from '../steps.js';

export default function listMeetTours({ member, dater, gym }) {
    return [
        {
            name: '4-gym',
            member,
            captures: {
                home: ['/meet'],
                'training-now': [/^See all/],
                'check-in': ['Back', 'Check in'],
                trainers: [closeLayer, 'Trainers', scrollToEnd],
                collaborators: ['Collaborators', scrollToEnd],
                nearby: ['Nearby'],
                page: [followLink(`/gym/${gym.id}`)],
                posts: [/^Two years of chasing/],
                'check-in-history': [followLink('/check-ins')],
            },
        },
        {
            name: '4-dating',
            member: dater,
            captures: {
                swipe: ['/meet/swipe'],
                'card-options': ['Card options'],
                matches: [closeLayer, 'Matches'],
                'match-options': [/^Options for/],
                'match-card': ['View card'],
                unmatch: [closeLayer, /^Options for/, 'Unmatch'],
                profile: [closeLayer, 'Back', 'Dating Profile'],
                'photo-options': ['Photo 2'],
                preview: [closeLayer, 'Preview'],
                filters: [closeLayer, scrollToEnd],
            },
        },
        {
            name: '4-location-off',
            member: dater,
            captures: { nearby: [denyLocation, '/meet/nearby'], swipe: ['Swipe'] },
        },
    ];
}
