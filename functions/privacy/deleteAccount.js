/** Hides the caller, ends their sessions and queues the purge. They must have just signed in. */
import * as z from 'zod';
import deleteAuthUser from '../auth/deleteAuthUser.js';
import requireRecentSignIn from '../auth/requireRecentSignIn.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { retainBannedAddress } from '../moderation/bannedAddresses.js';
import { db } from '../runtime/firebase.js';

async function deleteAccount(_input, context) {
    const { viewer, now } = context;
    requireRecentSignIn(context);

    await db.runTransaction(async (transaction) => {
        const user = await transaction.get(db.doc(`users/${viewer.id}`));
        if (user.get('ban')) retainBannedAddress(transaction, user.data(), now);
        transaction.update(user.ref, { status: 'deleted' });
        transaction.update(db.doc(`profiles/${viewer.id}`), { status: 'deleted' });
        transaction.set(db.doc(`deletedAccounts/${user.get('lookupToken')}`), {
            v: FORMAT_VERSION,
        });
        transaction.set(db.doc(`deletionJobs/${viewer.id}`), {
            v: FORMAT_VERSION,
            isFinalPass: false,
            dueAt: new Date(now),
            createdAt: new Date(now),
        });
    });
    await deleteAuthUser(viewer.id);
}

export default { schema: z.object({}), access: 'memberOrBanned', handler: deleteAccount };
