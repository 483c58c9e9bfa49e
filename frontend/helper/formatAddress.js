/** Formats an email or E.164 phone number for display. */
import { formatIncompletePhoneNumber } from 'libphonenumber-js/min';
import { isEmail } from '../../functions/domain/authSchemas.js';

export default function formatAddress(address) {
    return isEmail(address) ? address : formatIncompletePhoneNumber(address);
}
