/** Changes to a trainer's profile and affiliations. */
import queryClient from '../cache/queryClient.js';
import callAction from '../firebase/callAction.js';

async function callTrainerAction(action, input) {
    await callAction('gyms', action, input);
    await queryClient.invalidateQueries({ queryKey: ['trainers'] });
}

export function saveTrainerProfile({ specialties, affiliationGymIds }) {
    return callTrainerAction('saveTrainerProfile', { specialties, affiliationGymIds });
}

export function deleteTrainerProfile() {
    return callTrainerAction('deleteTrainerProfile');
}

export function removeTrainer(userId) {
    return callTrainerAction('removeTrainer', { userId });
}
