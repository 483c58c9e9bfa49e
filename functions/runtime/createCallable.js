/**
 * Routes `{ action, input }` to one of an area's actions, after the checks that all of them share.
 * An action is `{ schema, access?, rateLimit?: { limit, windowMs }, handler(input, context) }`.
 */
import { cloneDeepWith } from 'es-toolkit/object';
import { HttpsError, onCall } from 'firebase-functions/https';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import parseInput from '../domain/parseInput.js';
import UserError from '../domain/UserError.js';
import authorizeViewer from './authorizeViewer.js';
import { decryptInputCursor, encryptReplyCursor } from './cursorEncryption.js';
import enforceRateLimit from './enforceRateLimit.js';

const MAX_CALLS_PER_MINUTE = 600;
const MAX_REQUEST_BYTES = 128 * 1024;

/** Kept in memory per instance, so that reading a list costs no Firestore write. */
const instanceLimiter = new RateLimiterMemory({ points: MAX_CALLS_PER_MINUTE, duration: 60 });

async function enforceInstanceLimit(key) {
    await instanceLimiter.consume(key).catch(() => {
        throw new UserError('Too many requests. Try again in a minute.', {
            code: 'resource-exhausted',
        });
    });
}

function enforceSizeLimit(data) {
    if (Buffer.byteLength(JSON.stringify(data)) > MAX_REQUEST_BYTES) {
        throw new UserError("That's too much to send at once.", { code: 'invalid-argument' });
    }
}

/** Firestore rejects a string with an unpaired surrogate, such as half of a pasted emoji. */
function replaceLoneSurrogates(input) {
    return cloneDeepWith(input, (value) =>
        typeof value === 'string' ? value.toWellFormed() : undefined,
    );
}

async function runAction(request, actions, services) {
    const actionName = request.data?.action;
    if (typeof actionName !== 'string' || !Object.hasOwn(actions, actionName)) {
        throw new UserError('Update Liftfolk to do that.', { code: 'not-found' });
    }
    const { schema, access, rateLimit, handler } = actions[actionName];
    const ipAddress = request.rawRequest.ip;
    const rateLimitKey = `${actionName}:${request.auth?.uid ?? ipAddress}`;

    await enforceInstanceLimit(rateLimitKey);
    enforceSizeLimit(request.data);
    const [viewer, now] = await Promise.all([
        authorizeViewer(request.auth?.token, access),
        services.clock.now(),
    ]);
    const rawInput = replaceLoneSurrogates(request.data.input ?? {});
    const input = parseInput(schema, decryptInputCursor(rawInput, viewer));
    if (rateLimit) await enforceRateLimit(rateLimitKey, rateLimit, now);
    const context = { services, now, viewer, token: request.auth?.token, ipAddress };
    return encryptReplyCursor(await handler(input, context), viewer);
}

export default function createCallable({ actions, callableOptions = {} }, services) {
    return onCall(callableOptions, async (request) => {
        try {
            return await runAction(request, actions, services);
        } catch (error) {
            if (!(error instanceof UserError)) throw error;
            const { code, message, field } = error;
            throw new HttpsError(code, message, { userError: { code, message, field } });
        }
    });
}
