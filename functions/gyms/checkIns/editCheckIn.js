/** Changes the category and audience of the caller's open check-in. */
import { checkInDetailsSchema } from '../../domain/checkIns.js';
import { setCheckInDetails } from './checkInWrites.js';
import updateOpenCheckIn from './updateOpenCheckIn.js';

function editCheckIn(details, context) {
    return updateOpenCheckIn(context, (transaction, checkIn) => {
        setCheckInDetails(transaction, checkIn, details);
    });
}

export default { schema: checkInDetailsSchema, handler: editCheckIn };
