/** Sweep: deletes accounts that passed the age check and never finished Profile Setup. */
import { DAY_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import runForEach from '../runtime/runForEach.js';
import deleteSignUp from './deleteSignUp.js';

const BATCH_SIZE = 100;

export default async function deleteAbandonedSignUps(context) {
    const { docs } = await db
        .collection('users')
        .where('status', '==', 'onboarding')
        .where('createdAt', '<=', new Date(context.now - DAY_MS))
        .limit(BATCH_SIZE)
        .get();
    // Sequential, because Firebase Auth limits the rate of account deletions.
    await runForEach(docs, ({ id }) => deleteSignUp(id, context), { concurrency: 1 });
}
