/** Starts a challenge on the phone's current date. */
import { getUtcOffsetMin } from '../../functions/domain/time.js';
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

export default async function startChallenge(lengthDays) {
    const utcOffsetMin = getUtcOffsetMin(Date.now());
    await callAction('streaks', 'startChallenge', { lengthDays, utcOffsetMin });
    queryClient.invalidateQueries({ queryKey: ['challenges'] });
}
