/** Returns this device's calendar date, which changes at midnight. */
import { toLocalDate } from '../../functions/domain/time.js';
import useNow from './useNow.js';

export default function useToday() {
    return toLocalDate(useNow());
}
