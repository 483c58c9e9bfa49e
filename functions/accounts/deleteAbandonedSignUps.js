/** Sweep: deletes accounts that passed the age check and never finished Profile Setup. */
import { DAY_MS } from '../domain/time.js';
import { db } from '../runtime/firebase.js';
import sweepQuery from '../runtime/sweepQuery.js';
import deleteSignUp from './deleteSignUp.js';

/** Sequential, because Firebase Auth limits the rate of account deletions. */
const SWEEP_OPTIONS = { pageSize: 100, concurrency: 1 };

export default function deleteAbandonedSignUps(context) {
    const abandoned = db
        .collection('users')
        .where('status', '==', 'onboarding')
        .where('createdAt', '<=', new Date(context.now - DAY_MS));
    return sweepQuery(abandoned, ({ id }) => deleteSignUp(id, context), SWEEP_OPTIONS);
}
