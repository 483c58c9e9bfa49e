/** Outbox operations on follows. */
import { joinIds } from '../../functions/domain/records.js';
import queryClient from '../cache/queryClient.js';
import refetchAfterWrite from '../cache/refetchAfterWrite.js';
import updateCachedItem from '../cache/updateCachedItem.js';
import activityQuery from '../activity/activityQuery.js';
import createRecord from '../firebase/createRecord.js';
import deleteRecord from '../firebase/deleteRecord.js';
import getProfileQuery from '../profiles/getProfileQuery.js';

async function sendFollow(entry) {
    const { id: targetId, userId: followerId } = entry;
    const { followStatus } = entry.payload;
    const path = `follows/${joinIds(followerId, targetId)}`;
    if (followStatus === 'none') await deleteRecord(path, entry);
    else await createRecord(path, { followerId, targetId, status: followStatus }, entry);

    const applyStatus = (member) => member && { ...member, followStatus };
    updateCachedItem(targetId, applyStatus);
    queryClient.setQueryData(getProfileQuery(targetId).queryKey, applyStatus);
    await refetchAfterWrite(activityQuery);
}

export default {
    follow: {
        send: sendFollow,
        failureTitle: "Your change to a follow wasn't saved.",
        refusalMessage: 'The account is unavailable.',
    },
};
