/** Reads a gym's open check-ins, newest first, before any visibility filter. */
import { CHECK_IN_DURATION_MS } from '../../domain/checkIns.js';
import { toRecord } from '../../domain/records.js';
import { db } from '../../runtime/firebase.js';

const MAX_CHECK_INS = 200;

export default async function loadOpenCheckIns(gymId, now) {
    const { docs } = await db
        .collection('activeCheckIns')
        .where('gymId', '==', gymId)
        .where('at', '>', new Date(now - CHECK_IN_DURATION_MS))
        .orderBy('at', 'desc')
        .limit(MAX_CHECK_INS)
        .get();
    return docs.map(toRecord);
}
