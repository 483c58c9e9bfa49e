/** Removes the caller from a group. The last member to leave deletes it. */
import { partition, without } from 'es-toolkit';
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { joinIds } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';
import removeViewedAttachments from '../attachments/removeViewedAttachments.js';
import addNotice from '../messages/addNotice.js';
import removeConversation from '../removeConversation.js';
import updateGroup from './updateGroup.js';

/** Former members are kept so that their messages still show a name. */
const MAX_FORMER_MEMBERS = 100;

const schema = z.object({ conversationId: idSchema });

async function leaveGroup({ conversationId }, context) {
    const { viewer } = context;
    const group = await updateGroup(conversationId, viewer, (before, transaction) => {
        const memberIds = without(before.memberIds, viewer.id);
        const [current, former] = partition(before.participants, ({ id }) =>
            memberIds.includes(id),
        );
        transaction.delete(db.collection('presences').doc(joinIds(conversationId, viewer.id)));
        addNotice(transaction, { conversationId, senderId: viewer.id, event: 'left' });
        return { memberIds, participants: [...current, ...former.slice(0, MAX_FORMER_MEMBERS)] };
    });

    if (group?.memberIds.length > 0) await removeViewedAttachments(conversationId, context);
    else await removeConversation(conversationId, context);
}

export default { schema, handler: leaveGroup };
