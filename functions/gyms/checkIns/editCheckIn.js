/** Changes the category and audience of the caller's open check-in. */
import { checkInDetailsSchema } from '../../domain/checkIns.js';
import { getHistoryRef } from './checkInRefs.js';
import updateOpenCheckIn from './updateOpenCheckIn.js';

function editCheckIn(details, context) {
    return updateOpenCheckIn(context, (transaction, ref, checkIn) => {
        transaction.update(ref, details).update(getHistoryRef(checkIn), details);
    });
}

export default { schema: checkInDetailsSchema, handler: editCheckIn };
