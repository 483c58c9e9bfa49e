/** Trigger: keeps the gym name and collaborator that posts carry equal to that account's profile. */
import { db } from '../../runtime/firebase.js';
import loadRecord from '../../runtime/loadRecord.js';
import updateByQuery from '../../runtime/updateByQuery.js';
import toCollaborator from '../collaborations/toCollaborator.js';

function hasBylineChanged(before, after) {
    return ['name', 'handle', 'status'].some((field) => before?.[field] !== after?.[field]);
}

async function writeNames({ id, type }, profile) {
    const isActive = profile?.status === 'active';
    const posts = db.collection('posts');
    await updateByQuery(posts.where('collaboratorIds', 'array-contains', id), {
        collaborator: isActive ? toCollaborator(profile) : null,
    });
    if (type === 'gym') {
        const gymName = isActive ? profile.name : null;
        await updateByQuery(posts.where('gymId', '==', id), { gymName });
    }
}

export default async function syncNamesOnPosts({ id, before, after }) {
    if (!before || !hasBylineChanged(before, after)) return;

    // Events overlap and arrive in any order, so this writes the stored profile until it is stable.
    let profile = await loadRecord('profiles', id);
    let writtenProfile;
    do {
        await writeNames(before, profile);
        writtenProfile = profile;
        profile = await loadRecord('profiles', id);
    } while (hasBylineChanged(writtenProfile, profile));
}
