/** The Inbox and the screens of a chat. */
import Inbox from '../../screens/1.1_Inbox.js';
import NewGroup from '../../screens/1.1.1_NewGroup.js';
import Conversation from '../../screens/1.2_Conversation.js';
import ChatPhoto from '../../screens/1.2.1_ChatPhoto.js';
import ViewOncePhoto from '../../screens/1.2.2_ViewOncePhoto.js';
import GroupSettings from '../../screens/1.3_GroupSettings.js';

const VIEWER_OPTIONS = { animation: 'fade' };

export default [
    { name: 'Inbox', path: 'inbox', component: Inbox },
    { name: 'NewGroup', path: 'inbox/new-group', component: NewGroup },
    { name: 'Conversation', path: 'chat/:conversationId', component: Conversation },
    { name: 'GroupSettings', path: 'chat/:conversationId/settings', component: GroupSettings },
    {
        name: 'ChatPhoto',
        path: 'message/:messageId/photo',
        component: ChatPhoto,
        options: VIEWER_OPTIONS,
    },
    {
        name: 'ViewOncePhoto',
        path: 'message/:messageId/view-once',
        component: ViewOncePhoto,
        options: VIEWER_OPTIONS,
    },
];
