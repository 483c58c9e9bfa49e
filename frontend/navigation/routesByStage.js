/**
 * The stack's routes for each stage of a session. The first is the initial route.
 * A route is `{ name, path, component, options? }`; its params carry ids, never records.
 */
import ProfileSetup from '../screens/0.5_ProfileSetup.js';
import Banned from '../screens/0.6_Banned.js';
import SinglePost from '../screens/2.1_SinglePost.js';
import DeleteAccount from '../screens/5.10_DeleteAccount.js';
import accountRoutes from './routes/accountRoutes.js';
import chatRoutes from './routes/chatRoutes.js';
import editorRoutes from './routes/editorRoutes.js';
import datingRoutes from './routes/datingRoutes.js';
import exploreRoutes from './routes/exploreRoutes.js';
import gymRoutes from './routes/gymRoutes.js';
import healthRoutes from './routes/healthRoutes.js';
import policyRoutes from './routes/policyRoutes.js';
import signedOutRoutes from './routes/signedOutRoutes.js';
import socialRoutes from './routes/socialRoutes.js';
import moderationRoutes from './routes/moderationRoutes.js';
import videoRoutes from './routes/videoRoutes.js';
import Tabs, { TAB_PATHS } from './Tabs.js';

const deleteAccountRoute = {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    component: DeleteAccount,
};

export default {
    signedOut: [...signedOutRoutes, ...policyRoutes],
    onboarding: [{ name: 'ProfileSetup', path: 'setup', component: ProfileSetup }, ...policyRoutes],
    banned: [
        { name: 'Banned', path: 'banned', component: Banned },
        deleteAccountRoute,
        ...policyRoutes,
    ],
    active: [
        { name: 'Tabs', screens: TAB_PATHS, component: Tabs },
        { name: 'Post', path: 'post/:postId', component: SinglePost },
        deleteAccountRoute,
        ...accountRoutes,
        ...chatRoutes,
        ...editorRoutes,
        ...datingRoutes,
        ...exploreRoutes,
        ...gymRoutes,
        ...healthRoutes,
        ...policyRoutes,
        ...socialRoutes,
        ...moderationRoutes,
        ...videoRoutes,
    ],
};
