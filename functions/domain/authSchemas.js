/** What a member enters to prove who they are. An address is an email or an E.164 phone number. */
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { registrationSchema } from './accountSchemas.js';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MIN = 10;
export const MIN_PASSWORD_LENGTH = 8;
export const ADDRESS_TAKEN_MESSAGE = 'You already have an account. Go back and sign in instead.';
export const WRONG_PASSWORD_MESSAGE = "Those details don't match. Check them and try again.";

const MAX_PASSWORD_LENGTH = 128;
const MAX_ADDRESS_LENGTH = 254;
const EMAIL_MESSAGE = 'Check that email address.';
// Contact apps copy numbers with invisible direction marks around them.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

export function isEmail(address) {
    return address.includes('@');
}

function parsePhoneNumber(text) {
    const internationalText = text.replace(/\s/g, '').replace(/^\(\+/, '+(').replace(/^00/, '+');
    const phoneNumber = parsePhoneNumberFromString(internationalText, { extract: false });
    if (phoneNumber?.isPossible()) return { address: phoneNumber.number };
    return internationalText.startsWith('+')
        ? { message: 'Check that phone number.' }
        : { message: 'Start your number with its country code, like +44 or +1.' };
}

function parseEmail(text) {
    const address = text.toLowerCase();
    return z.regexes.email.test(address) ? { address } : { message: EMAIL_MESSAGE };
}

export const addressSchema = z
    .string()
    .overwrite((text) => text.replace(FORMAT_CHARACTERS, '').trim())
    .min(1, 'Enter your email or phone number.')
    .max(MAX_ADDRESS_LENGTH, EMAIL_MESSAGE)
    .transform((text, context) => {
        const { address, message } = /[@\p{L}]/u.test(text)
            ? parseEmail(text)
            : parsePhoneNumber(text);
        if (message) context.addIssue({ code: 'custom', message });
        return address;
    });

export const newPasswordSchema = z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const codeSchema = z
    .string()
    .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code.`);

export const passwordSignInSchema = z.object({
    address: addressSchema,
    password: z
        .string()
        .min(1, 'Enter your password.')
        .max(MAX_PASSWORD_LENGTH, 'That password is too long.'),
});

export const codeRequestSchema = z.object({
    address: addressSchema,
    purpose: z.enum(['signUp', 'signIn', 'reset', 'confirm']),
});

export const codeEntrySchema = z.object({ code: codeSchema });

export const passwordChangeSchema = z.object({ password: newPasswordSchema });

export const signUpSchema = registrationSchema.extend({
    address: addressSchema,
    password: newPasswordSchema,
});
