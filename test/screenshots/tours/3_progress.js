/** Tours of the streak, challenges, the Tracker and the Daily Wrap. */
import { closeLayer, fillField, followLink, scrollToEnd, waitForLayer } from '../steps.js';

export default function listProgressTours({ member, completedChallenger, failedChallenger }) {
    return [
        {
            name: '3-streak',
            member,
            captures: {
                active: ['/progress'],
                history: [scrollToEnd],
                abandon: ['Abandon challenge'],
            },
        },
        {
            name: '3-completed',
            member: completedChallenger,
            captures: { celebration: ['/progress', waitForLayer], challenge: ['Keep it going'] },
        },
        {
            name: '3-failed',
            member: failedChallenger,
            captures: { challenge: ['/progress'], lengths: ['Change length'] },
        },
        {
            name: '3-tracker',
            member,
            captures: {
                today: ['/progress/tracker', 'Connect health', 'Allow'],
                trend: [scrollToEnd],
                'choose-day': [/choose a day$/],
                'add-entry': [closeLayer, 'Add entry', fillField('Weight', '80.4')],
                'weight-history': ['Save', /^Weight trend/],
                'edit-entry': [/^Today/],
                'delete-entry': ['Delete entry'],
                'steps-history': [closeLayer, closeLayer, 'Back', /^Steps/],
                wrap: ['Back', 'Daily Wrap'],
                'wrap-end': [scrollToEnd],
                disconnect: [followLink('/settings'), 'Disconnect health'],
            },
        },
    ];
}
