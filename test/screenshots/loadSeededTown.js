/** Signs in the seeded logins, and finds the ids that the tours' paths need. */
import { signInWithEmailAndPassword } from 'firebase/auth';
import readJson from '../../dev/seed/readJson.js';
import { adminDb, readDocument } from '../support/admin.js';
import { createClient } from '../support/clients.js';

async function signInAs({ role, email, password }) {
    const client = createClient();
    const { user } = await signInWithEmailAndPassword(client.auth, email, password);
    return [role, { ...client, id: user.uid }];
}

async function findDocumentId(collectionName, fields) {
    const query = Object.entries(fields).reduce(
        (filtered, [field, value]) => filtered.where(field, '==', value),
        adminDb.collection(collectionName),
    );
    return (await query.limit(1).get()).docs[0].id;
}

export default async function loadSeededTown() {
    const logins = Object.fromEntries(
        await Promise.all(readJson('../accounts.json').map(signInAs)),
    );
    const { dater, trainer, gym } = logins;
    return {
        ...logins,
        gymPosition: await readDocument(`gyms/${gym.id}`),
        privateMemberId: await findDocumentId('profiles', { handle: 'maeve.oc' }),
        taggedPostId: await findDocumentId('posts', {
            authorId: dater.id,
            musicTrackId: 'heavy-single',
        }),
        reelId: await findDocumentId('posts', { authorId: dater.id, type: 'reel' }),
        transformationId: await findDocumentId('posts', {
            authorId: trainer.id,
            type: 'transformation',
        }),
    };
}
