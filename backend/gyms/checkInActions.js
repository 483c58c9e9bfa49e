/** Changes to the member's check-in. They describe the present, so they are never queued. */
import { requireAtGym } from '../../functions/domain/checkIns.js';
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';
import getCurrentPosition from '../location/getCurrentPosition.js';

async function callCheckInAction(action, input) {
    await callAction('gyms', action, input);
    queryClient.invalidateQueries({ queryKey: ['checkIns'] });
}

/** The position is checked on the phone first, so it is sent only when the member is at the gym. */
export async function checkInAtGym(gym, details) {
    const position = await getCurrentPosition();
    requireAtGym(position, gym);
    await callCheckInAction('checkIn', { gymId: gym.id, position, ...details });
}

export function editCheckIn(details) {
    return callCheckInAction('editCheckIn', details);
}

export function checkOut() {
    return callCheckInAction('checkOut');
}

export function setSpotRequested(isRequested) {
    return callCheckInAction(isRequested ? 'requestSpot' : 'cancelSpotRequest');
}
