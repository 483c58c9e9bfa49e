/** Assigns a device's push token to the caller and drops their least recently used ones. */
import { orderBy } from 'es-toolkit/array';
import { FORMAT_VERSION, toRecord } from '../domain/records.js';
import { getPushTokenRef, pushTokenSchema, queryPushTokens } from './pushTokens.js';

const MAX_TOKENS_PER_MEMBER = 10;

async function addPushToken({ token }, { viewer, now }) {
    await getPushTokenRef(token).set({
        v: FORMAT_VERSION,
        userId: viewer.id,
        token,
        updatedAt: new Date(now),
    });
    const { docs } = await queryPushTokens(viewer.id).get();
    const records = orderBy(docs.map(toRecord), ['updatedAt'], ['desc']);
    const staleRecords = records.slice(MAX_TOKENS_PER_MEMBER);
    await Promise.all(staleRecords.map((record) => getPushTokenRef(record.token).delete()));
}

export default { schema: pushTokenSchema, handler: addPushToken };
