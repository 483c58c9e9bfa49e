/** Clears "Needs a spot" on the caller's check-in. */
import * as z from 'zod';
import updateOpenCheckIn from './updateOpenCheckIn.js';

function cancelSpotRequest(input, context) {
    return updateOpenCheckIn(context, (transaction, ref) => {
        transaction.update(ref, { spotExpiresAt: null });
    });
}

export default { schema: z.object({}), handler: cancelSpotRequest };
