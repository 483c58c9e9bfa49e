/** Tours of the empty, unavailable, loading, error and offline states. */
import { mapValues } from 'es-toolkit/object';
import { closeLayer, followLink, goOffline, pickPhotos } from '../steps.js';

const visitPaths = (pathsByName) => mapValues(pathsByName, (path) => [followLink(path)]);

function listEmptyTours({ newMember, newGym, loneDater }) {
    return [
        {
            name: 'empty',
            member: newMember,
            captures: {
                home: ['/'],
                activity: ['Activity'],
                inbox: [closeLayer, 'Inbox'],
                ...visitPaths({
                    streak: '/progress/streak',
                    tracker: '/progress/tracker',
                    wrap: '/progress/wrap',
                    history: '/tracker/steps',
                    gym: '/meet/gym',
                    swipe: '/meet/swipe',
                    'dating-profile': '/dating-profile',
                    you: '/you',
                    followers: `/member/${newMember.id}/connections/followers`,
                    saved: '/saved',
                    'check-ins': '/check-ins',
                    collaborations: '/collaborations',
                    blocked: '/settings/blocked',
                }),
                'confirm-email': [followLink('/settings'), 'Confirm your email'],
            },
        },
        {
            name: 'empty-gym',
            member: newGym,
            captures: {
                page: ['/meet'],
                admin: ['Gym Admin'],
                'hidden-posts': ['Hidden posts'],
            },
        },
        {
            name: 'empty-meet',
            member: loneDater,
            captures: { nearby: ['/meet/nearby'], deck: ['Swipe'], matches: ['Matches'] },
        },
        {
            name: 'unavailable',
            member: newMember,
            network: 'refusing',
            captures: {
                post: ['/post/missing'],
                ...visitPaths({
                    member: '/member/missing',
                    gym: '/gym/missing',
                    chat: '/chat/missing',
                    story: '/stories/missing',
                    draft: '/drafts/missing/edit',
                    'gym-admin': '/gym-admin',
                }),
            },
        },
    ];
}

function listNetworkTours({ dater, trainer, reelId }) {
    const serverScreens = visitPaths({
        explore: '/explore',
        search: '/search',
        member: `/member/${trainer.id}`,
        reels: `/reels/${reelId}`,
        gym: '/meet/gym',
        nearby: '/meet/nearby',
        swipe: '/meet/swipe',
        you: '/you',
        saved: '/saved',
    });
    const captures = { home: ['/'], ...serverScreens };
    return [
        { name: 'error', member: dater, network: 'failing', captures },
        { name: 'loading', member: dater, network: 'stalled', captures },
        {
            name: 'offline',
            member: dater,
            network: 'offline',
            captures: {
                chat: ['/', /^Inbox/, /^Saturday squad/, goOffline],
                inbox: ['Back'],
                home: ['Back'],
                ...serverScreens,
                'pending-post': [followLink('/create'), pickPhotos('rings'), 'Story', 'Publish'],
            },
        },
    ];
}

export default function listStateTours(town) {
    return [...listNetworkTours(town), ...listEmptyTours(town)];
}
