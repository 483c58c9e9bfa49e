/** Chat. Members write their messages and presence; the server writes everything they share. */
import attachToMessage from './attachments/attachToMessage.js';
import closeViewOnce from './attachments/closeViewOnce.js';
import openViewOnce from './attachments/openViewOnce.js';
import sweepAttachments from './attachments/sweepAttachments.js';
import acceptRequest from './conversations/acceptRequest.js';
import acceptRequestOnFollow from './conversations/acceptRequestOnFollow.js';
import deleteRequest from './conversations/deleteRequest.js';
import openDirectChat from './conversations/openDirectChat.js';
import syncBlock from './conversations/syncBlock.js';
import syncParticipant from './conversations/syncParticipant.js';
import addGroupMembers from './groups/addGroupMembers.js';
import createGroup from './groups/createGroup.js';
import leaveGroup from './groups/leaveGroup.js';
import listContacts from './groups/listContacts.js';
import renameGroup from './groups/renameGroup.js';
import setMuted from './inbox/setMuted.js';
import handleMessageChange from './messages/handleMessageChange.js';
import setReaction from './messages/setReaction.js';
import unsendMessage from './messages/unsendMessage.js';
import expirePresences from './presence/expirePresences.js';
import handlePresenceChange from './presence/handlePresenceChange.js';
import setVanishMode from './presence/setVanishMode.js';

export default {
    actions: {
        acceptRequest,
        addGroupMembers,
        attachToMessage,
        closeViewOnce,
        createGroup,
        deleteRequest,
        leaveGroup,
        listContacts,
        openDirectChat,
        openViewOnce,
        renameGroup,
        setMuted,
        setReaction,
        setVanishMode,
        unsendMessage,
    },
    triggers: {
        blocks: syncBlock,
        follows: acceptRequestOnFollow,
        messages: handleMessageChange,
        presences: handlePresenceChange,
        profiles: syncParticipant,
    },
    sweeps: [expirePresences, sweepAttachments],
    // Attaching a voice note runs ffmpeg.
    callableOptions: { memory: '1GiB' },
};
