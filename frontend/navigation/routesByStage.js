/**
 * The stack's routes for each stage of a session. The first is the initial route.
 * A route is `{ name, path, component?, options? }`; its params carry ids, never records.
 * Without `component`, its screen is the export of deferred/components.js with the route's name.
 */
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

const deleteAccountRoute = { name: 'DeleteAccount', path: 'settings/delete-account' };

export default {
    signedOut: [...signedOutRoutes, ...policyRoutes],
    onboarding: [{ name: 'ProfileSetup', path: 'setup' }, ...policyRoutes],
    banned: [{ name: 'Banned', path: 'banned' }, deleteAccountRoute, ...policyRoutes],
    active: [
        { name: 'Tabs', screens: TAB_PATHS, component: Tabs },
        { name: 'Post', path: 'post/:postId' },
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
