/** Sweep: checks the streaks whose `remindAt` has passed, longest overdue first. */
import { chunk } from 'es-toolkit/array';
import { db } from '../runtime/firebase.js';
import checkStreak from './checkStreak.js';

const BATCH_SIZE = 2000;
const MAX_CONCURRENT_CHECKS = 25;

export default async function sendStreakReminders(context) {
    const { docs } = await db
        .collection('streaks')
        .where('remindAt', '<=', new Date(context.now))
        .orderBy('remindAt')
        .select()
        .limit(BATCH_SIZE)
        .get();
    for (const streaks of chunk(docs, MAX_CONCURRENT_CHECKS)) {
        await Promise.all(streaks.map(({ id }) => checkStreak(id, context)));
    }
}
