/**
 * Mails or texts a code. It never looks the address up, so neither the reply nor its timing
 * reveals whether the address has an account.
 */
import { CODE_LIFETIME_MIN, codeRequestSchema, isEmail } from '../domain/authSchemas.js';
import { DAY_MS, HOUR_MS } from '../domain/time.js';
import enforceRateLimit from '../runtime/enforceRateLimit.js';
import createCode from './createCode.js';

// High enough for a whole gym on one Wi-Fi network.
const IP_LIMIT = { limit: 200, windowMs: HOUR_MS };
const HOURLY_ADDRESS_LIMIT = { limit: 5, windowMs: HOUR_MS };
const DAILY_ADDRESS_LIMIT = { limit: 10, windowMs: DAY_MS };

const PURPOSE_PHRASES = {
    signUp: 'sign up',
    signIn: 'sign in',
    reset: 'reset your password',
    confirm: "confirm it's you",
};

async function sendCode({ address, purpose }, context) {
    const { services, ipAddress, now } = context;
    await enforceRateLimit(`codesByIp:${ipAddress}`, IP_LIMIT, now);
    await enforceRateLimit(`codesPerHour:${address}`, HOURLY_ADDRESS_LIMIT, now);
    await enforceRateLimit(`codesPerDay:${address}`, DAILY_ADDRESS_LIMIT, now);

    const code = await createCode({ address, purpose }, context);
    const text =
        `${code} is your Liftfolk code to ${PURPOSE_PHRASES[purpose]}. ` +
        `It works for ${CODE_LIFETIME_MIN} minutes. Never share it. ` +
        "If you didn't ask for it, ignore this message.";
    if (isEmail(address)) {
        await services.mailer.send({ to: address, subject: 'Your Liftfolk code', text });
    } else {
        await services.sms.send({ to: address, text });
    }
}

export default { schema: codeRequestSchema, access: 'public', handler: sendCode };
