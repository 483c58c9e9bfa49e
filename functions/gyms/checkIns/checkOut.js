/** Ends the caller's check-in. */
import * as z from 'zod';
import closeCheckIn from './closeCheckIn.js';

function checkOut(input, { viewer, now }) {
    return closeCheckIn(viewer.id, now);
}

export default { schema: z.object({}), handler: checkOut };
