/** Raises "Needs a spot" on the caller's check-in, and notifies the others there who may see it. */
import * as z from 'zod';
import { isSpotRequested, SPOT_REQUEST_DURATION_MS } from '../../domain/checkIns.js';
import { getMemberPath } from '../../domain/paths.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import loadFriendIds from '../../follows/loadFriendIds.js';
import sendPush from '../../notifications/sendPush.js';
import loadRecord from '../../runtime/loadRecord.js';
import { setSpotExpiry } from './checkInWrites.js';
import { loadRosterEntries } from './roster.js';
import updateOpenCheckIn from './updateOpenCheckIn.js';

async function listRecipientIds({ gymId, isFriendsOnly }, { viewer, now }) {
    const userIds = (await loadRosterEntries(gymId, now))
        .map(({ id }) => id)
        .filter((userId) => userId !== viewer.id && !viewer.blockedIds.has(userId));
    return isFriendsOnly ? [...(await loadFriendIds(viewer.id, userIds))] : userIds;
}

async function sendSpotPushes(checkIn, context) {
    const [profile, recipientIds] = await Promise.all([
        loadRecord('profiles', checkIn.userId),
        listRecipientIds(checkIn, context),
    ]);
    const payload = {
        kind: 'spotRequest',
        title: profile.name,
        body: `@${profile.handle} needs a spot at ${checkIn.gymName}.`,
        path: getMemberPath({ id: checkIn.gymId, type: 'gym' }),
    };
    await Promise.all(recipientIds.map((userId) => sendPush(userId, payload, context)));
}

async function requestSpot(input, context) {
    const { viewer, now } = context;
    if (!viewer.discoverable) {
        throw new UserError('Turn on discovery so that others can see you need a spot.');
    }
    const updatedCheckIn = await updateOpenCheckIn(context, (transaction, checkIn) => {
        if (isSpotRequested(checkIn, now)) return null;
        setSpotExpiry(transaction, checkIn, new Date(now + SPOT_REQUEST_DURATION_MS));
        return checkIn;
    });
    if (updatedCheckIn) await sendSpotPushes(updatedCheckIn, context);
}

export default {
    schema: z.object({}),
    rateLimit: { limit: 6, windowMs: HOUR_MS },
    handler: requestSpot,
};
