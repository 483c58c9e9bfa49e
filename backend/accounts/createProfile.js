/** Finishes Profile Setup. `photo` is the result of preparePhoto, or null. */
import waitForUser from '../auth/waitForUser.js';
import callAction from '../firebase/callAction.js';
import uploadProfilePhoto from './uploadProfilePhoto.js';

export default async function createProfile({ photo, ...fields }) {
    await callAction('accounts', 'createProfile', {
        ...fields,
        photo: photo && (await uploadProfilePhoto(photo)),
    });
    await waitForUser(({ status }) => status === 'active');
}
