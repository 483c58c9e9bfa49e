/** Tours of Explore, Search and other members' profiles. */
import { closeLayer, fillField, followLink } from '../steps.js';

export default function listExploreTours({ member, trainer, privateMemberId }) {
    return [
        {
            name: '2-explore',
            member,
            captures: {
                mosaic: ['/explore', 'Pull'],
                posts: [/^Two years of chasing/],
                suggestions: [followLink('/search')],
                results: [fillField('Search', 'co')],
                'no-results': [fillField('Search', 'zzz')],
            },
        },
        {
            name: '2-member',
            member,
            captures: {
                trainer: [`/member/${trainer.id}`],
                options: ['Profile options'],
                block: ['Block'],
                'remove-follower': [closeLayer, 'Profile options', 'Remove follower'],
                followers: [closeLayer, /^Followers/],
                private: [followLink(`/member/${privateMemberId}`)],
            },
        },
    ];
}
