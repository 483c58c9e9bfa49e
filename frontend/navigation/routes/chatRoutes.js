/** The Inbox and the screens of a chat. */
const VIEWER_OPTIONS = { animation: 'fade' };

export default [
    { name: 'Inbox', path: 'inbox' },
    { name: 'NewGroup', path: 'inbox/new-group' },
    { name: 'Conversation', path: 'chat/:conversationId' },
    { name: 'GroupSettings', path: 'chat/:conversationId/settings' },
    { name: 'ChatPhoto', path: 'message/:messageId/photo', options: VIEWER_OPTIONS },
    { name: 'ViewOncePhoto', path: 'message/:messageId/view-once', options: VIEWER_OPTIONS },
];
