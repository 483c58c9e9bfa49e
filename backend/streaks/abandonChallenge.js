/** Abandons the member's active challenge. */
import { getUtcOffsetMin } from '../../functions/domain/time.js';
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

export default async function abandonChallenge(challengeId) {
    const utcOffsetMin = getUtcOffsetMin(Date.now());
    await callAction('streaks', 'abandonChallenge', { challengeId, utcOffsetMin });
    queryClient.invalidateQueries({ queryKey: ['challenges'] });
}
