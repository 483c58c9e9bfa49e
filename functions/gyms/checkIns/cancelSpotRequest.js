/** Clears "Needs a spot" on the caller's check-in. */
import * as z from 'zod';
import { setSpotExpiry } from './checkInWrites.js';
import updateOpenCheckIn from './updateOpenCheckIn.js';

function cancelSpotRequest(input, context) {
    return updateOpenCheckIn(context, (transaction, checkIn) => {
        setSpotExpiry(transaction, checkIn, null);
    });
}

export default { schema: z.object({}), handler: cancelSpotRequest };
