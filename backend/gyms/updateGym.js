/** Saves a gym's address and position, then the profile that holds its name, photo and bio. */
import updateProfile from '../accounts/updateProfile.js';
import callAction from '../firebase/callAction.js';

export default async function updateGym({ address, lat, lng, ...profile }) {
    await callAction('gyms', 'moveGym', { address, lat, lng });
    await updateProfile(profile);
}
