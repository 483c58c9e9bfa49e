/** Tours of the Inbox, chats and groups. */
import { closeLayer, fillField, pickPhotos } from '../steps.js';

export default function listChatTours({ member }) {
    return [
        {
            name: '1-inbox',
            member,
            captures: {
                all: ['/inbox'],
                requests: [/^Requests/],
                request: [/^Finn/],
                'delete-request': ['Delete'],
                'new-chat': [closeLayer, 'Back', 'New chat'],
                'choose-people': ['New group', 'Choose people', /^Ana/],
                'new-group': ['Done', 'Create group'],
                'discard-group': ['Back'],
            },
        },
        {
            name: '1-chat',
            member,
            captures: {
                direct: ['/inbox', /^Ana Ribeiro/],
                options: ['Chat options'],
                'message-options': [closeLayer, 'You: In. Save me a rack.'],
                unsend: ['Unsend'],
                reply: [
                    closeLayer,
                    'You: In. Save me a rack.',
                    'Reply',
                    fillField('Message', 'On my way'),
                ],
                pending: ['Send'],
                'send-photo': ['Add a photo', pickPhotos('rack')],
                'voice-note': [closeLayer, 'Record a voice note', 'Stop recording'],
            },
        },
        {
            name: '1-group',
            member,
            captures: {
                chat: ['/inbox', /^Saturday squad/],
                photo: ['Photo'],
                settings: ['Close photo', 'Group Settings'],
                rename: ['Change name'],
                'add-people': [closeLayer, 'Add people'],
                leave: [closeLayer, 'Leave group'],
            },
        },
    ];
}
