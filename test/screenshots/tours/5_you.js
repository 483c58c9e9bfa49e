/** Tours of the member's own profile, Saved, Settings and each role's screens. */
import { closeLayer, fillField, followLink, scrollToEnd } from '../steps.js';

export default function listYouTours({ member, trainer, gym, moderator }) {
    return [
        {
            name: '5-you',
            member,
            captures: {
                profile: ['/you'],
                followers: [/^Followers/],
                'edit-profile': ['Back', 'Edit profile'],
                posts: ['Back', 'Quiet gym, heavy fives.'],
                'post-options': [
                    followLink(`/member/${member.id}/posts/transformation`),
                    'Post options',
                ],
                'edit-caption': ['Edit caption'],
                'delete-post': [closeLayer, 'Post options', 'Delete post'],
            },
        },
        {
            name: '5-saved',
            member,
            captures: {
                folders: ['/saved'],
                'new-folder': ['New folder'],
                folder: [closeLayer, /^Leg day/],
                move: ['Move or unsave'],
                'folder-options': [closeLayer, 'Folder options'],
                'rename-folder': ['Rename folder', fillField('Folder name', 'Squats')],
                'discard-name': ['Close'],
                'delete-folder': ['Discard', 'Folder options', 'Delete folder'],
            },
        },
        {
            name: '5-settings',
            member,
            captures: {
                top: ['/settings'],
                end: [scrollToEnd],
                'sign-out': ['Sign out'],
                notifications: [closeLayer, 'Notifications'],
                password: ['Back', 'Change password'],
                'delete-account': ['Back', 'Delete account'],
                'sign-in-again': ['Delete my account'],
            },
        },
        {
            name: '5-trainer',
            member: trainer,
            captures: {
                profile: ['/you'],
                editor: ['Trainer profile'],
                stop: ['Stop being a trainer'],
            },
        },
        {
            name: '5-gym-admin',
            member: gym,
            captures: {
                totals: ['/gym-admin'],
                edit: ['Edit gym'],
                collaborations: ['Back', 'Collaborations'],
                invite: ['Invite a creator'],
                'end-collaboration': [closeLayer, /^End collaboration/],
                decline: [closeLayer, /^Decline collaboration/],
                withdraw: [closeLayer, /^Withdraw collaboration/],
                trainers: [closeLayer, 'Back', 'Trainers'],
                'remove-trainer': [/^Remove/],
            },
        },
        {
            name: '5-moderator',
            member: moderator,
            captures: {
                profile: ['/you'],
                queue: ['Moderation Queue'],
                review: [/^Post/],
                ban: ['Ban'],
                log: [closeLayer, 'Back', 'Decision log'],
                decision: [/banned/i],
                undo: ['Undo decision'],
                'follow-requests': [
                    closeLayer,
                    followLink(`/member/${moderator.id}/connections/requests`),
                ],
                blocked: [followLink('/settings/blocked')],
                unblock: [/^Unblock/],
            },
        },
    ];
}
