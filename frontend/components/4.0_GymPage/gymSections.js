/** The sections of a Gym Page, each with its query and empty state. */
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Medal from 'iconsax-react-nativejs/dist/esm/Medal';
import Profile2User from 'iconsax-react-nativejs/dist/esm/Profile2User';
import { getCollaboratorsQuery } from '../../../backend/gyms/collaborationQueries.js';
import { getGymPostsQuery, getTrainersQuery } from '../../../backend/gyms/gymQueries.js';

export const GYM_SECTIONS = {
    posts: {
        label: 'Posts',
        getQuery: getGymPostsQuery,
        emptyState: {
            icon: Gallery,
            title: 'No posts yet',
            message: 'Posts from this gym, and posts that tag it, show here.',
        },
    },
    trainers: {
        label: 'Trainers',
        getQuery: getTrainersQuery,
        emptyState: {
            icon: Medal,
            title: 'No trainers yet',
            message: 'Trainers show here when they link this gym in their trainer profile.',
        },
    },
    collaborators: {
        label: 'Collaborators',
        getQuery: getCollaboratorsQuery,
        emptyState: {
            icon: Profile2User,
            title: 'No collaborators yet',
            message: 'Creators who post together with this gym show here.',
        },
    },
};
