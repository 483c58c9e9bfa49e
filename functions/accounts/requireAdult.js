/** Throws unless the birth date gives an adult on the caller's local date, by the server's clock. */
import { isAdult, UNDERAGE_MESSAGE } from '../domain/age.js';
import { toLocalDate } from '../domain/time.js';
import UserError from '../domain/UserError.js';

export default function requireAdult({ birthDate, utcOffsetMin }, { now }) {
    if (!isAdult(birthDate, toLocalDate(now, utcOffsetMin))) {
        throw new UserError(UNDERAGE_MESSAGE, { field: 'birthDate' });
    }
}
