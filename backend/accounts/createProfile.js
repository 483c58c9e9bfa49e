/** Finishes Profile Setup. `photo` is the result of preparePhoto, or null. */
import waitForUser from '../auth/waitForUser.js';
import callAction from '../firebase/callAction.js';
import uploadPhoto from '../media/uploadPhoto.js';

export default async function createProfile({ photo, ...fields }) {
    await callAction('accounts', 'createProfile', {
        ...fields,
        photo: photo && (await uploadPhoto(photo)),
    });
    await waitForUser(({ status }) => status === 'active');
}
