/** Checks a new Auth account's age and creates its private User document. */
import { registrationSchema } from '../domain/accountSchemas.js';
import { isAdult, UNDERAGE_MESSAGE } from '../domain/age.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { toLocalDate } from '../domain/time.js';
import UserError from '../domain/UserError.js';
import { auth, db } from '../runtime/firebase.js';

async function registerUser({ birthDate, utcOffsetMin }, { viewer, now }) {
    // A repeated call must not change the birth date or delete the account.
    if (viewer.status) return;

    if (!isAdult(birthDate, toLocalDate(now, utcOffsetMin))) {
        await auth.deleteUser(viewer.id);
        throw new UserError(UNDERAGE_MESSAGE, { field: 'birthDate' });
    }
    await db.doc(`users/${viewer.id}`).create({
        v: FORMAT_VERSION,
        birthDate,
        status: 'onboarding',
        type: 'member',
        discoverable: false,
        createdAt: new Date(now),
    });
}

export default { schema: registrationSchema, access: 'signedIn', handler: registerUser };
