/** Deletes the caller's account when they leave Profile Setup. */
import * as z from 'zod';
import deleteSignUp from './deleteSignUp.js';

async function cancelSignUp(_input, context) {
    await deleteSignUp(context.viewer.id, context);
}

export default { schema: z.object({}), access: 'signedIn', handler: cancelSignUp };
