/** Returns the code in the text of a code field, which may be a whole pasted message. */
import { CODE_LENGTH } from '../../functions/domain/authSchemas.js';

/** Text added after a complete `previousCode` replaces it, so a wrong code needs no deleting. */
export default function parseCodeText(text, previousCode) {
    const isAppended = previousCode.length === CODE_LENGTH && text.startsWith(previousCode);
    const digits = (isAppended ? text.slice(CODE_LENGTH) : text).replace(/\D/g, '');
    return isAppended && digits === '' ? previousCode : digits.slice(0, CODE_LENGTH);
}
