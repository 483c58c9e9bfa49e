/** Trigger: keeps the gym name and collaborator that posts carry equal to that account's profile. */
import { db } from '../../runtime/firebase.js';
import loadRecord from '../../runtime/loadRecord.js';
import updateByQuery from '../../runtime/updateByQuery.js';
import toCollaborator from '../collaborations/toCollaborator.js';

export default async function syncNamesOnPosts({ id, before, after }) {
    const hasChanged = (field) => before[field] !== after?.[field];
    if (!before || !['name', 'handle', 'status'].some(hasChanged)) return;

    // Events arrive in any order, so the stored profile is used instead of `after`.
    const profile = await loadRecord('profiles', id);
    const isActive = profile?.status === 'active';
    const posts = db.collection('posts');
    await updateByQuery(posts.where('collaboratorIds', 'array-contains', id), {
        collaborator: isActive ? toCollaborator(profile) : null,
    });
    if (before.type === 'gym') {
        const gymName = isActive ? profile.name : null;
        await updateByQuery(posts.where('gymId', '==', id), { gymName });
    }
}
