/** Makes a trainer an ordinary member again. */
import * as z from 'zod';
import { db } from '../../runtime/firebase.js';
import writeTrainerFields from './writeTrainerFields.js';

const MEMBER_FIELDS = { type: 'member', specialties: [], affiliationGymIds: [] };

function deleteTrainerProfile(input, { viewer }) {
    return db.runTransaction((transaction) =>
        writeTrainerFields(transaction, viewer, MEMBER_FIELDS),
    );
}

export default { schema: z.object({}), handler: deleteTrainerProfile };
