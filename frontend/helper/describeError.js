/** Returns a sentence about `error` for the member. It never includes an error code. */
import { onlineManager } from '@tanstack/react-query';
import UserError from '../../functions/domain/UserError.js';

export default function describeError(error) {
    if (error instanceof UserError) return error.message;
    if (!onlineManager.isOnline()) return "You're offline. Connect and try again.";
    return "We couldn't reach Liftfolk. Try again.";
}
