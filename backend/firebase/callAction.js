/** Calls one action of a server area. A refusal is rethrown as a UserError. */
import { httpsCallable } from 'firebase/functions';
import UserError from '../../functions/domain/UserError.js';
import { getFirebase } from '../services/registry.js';

const TIMEOUT_MS = 30_000;

export default async function callAction(
    area,
    action,
    input = {},
    { timeoutMs = TIMEOUT_MS } = {},
) {
    const callable = httpsCallable(getFirebase().functions, `api-${area}`, { timeout: timeoutMs });
    try {
        return (await callable({ action, input })).data;
    } catch (error) {
        const userError = error.details?.userError;
        throw userError ? new UserError(userError.message, userError) : error;
    }
}
