/** Sweep: checks the streaks whose `remindAt` has passed, longest overdue first. */
import { db } from '../runtime/firebase.js';
import runForEach from '../runtime/runForEach.js';
import checkStreak from './checkStreak.js';

const BATCH_SIZE = 2000;

export default async function sendStreakReminders(context) {
    const { docs } = await db
        .collection('streaks')
        .where('remindAt', '<=', new Date(context.now))
        .orderBy('remindAt')
        .select()
        .limit(BATCH_SIZE)
        .get();
    await runForEach(docs, ({ id }) => checkStreak(id, context));
}
