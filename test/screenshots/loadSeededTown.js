/** Signs in the seeded logins, and finds the ids that the screens' paths need. */
import { signInWithEmailAndPassword } from 'firebase/auth';
import readJson from '../../dev/seed/readJson.js';
import { adminDb, readDocument } from '../support/admin.js';
import { createClient } from '../support/clients.js';
import { createMember, registerAccount } from '../support/members.js';

async function signInAs({ role, email, password }) {
    const client = createClient();
    const { user } = await signInWithEmailAndPassword(client.auth, email, password);
    return [role, { ...client, id: user.uid }];
}

async function createBannedMember() {
    const member = await createMember();
    await adminDb.doc(`users/${member.id}`).update({ status: 'banned' });
    return member;
}

async function listOwnedDocuments(collectionName, member) {
    return (await adminDb.collection(collectionName).where('userId', '==', member.id).get()).docs;
}

export default async function loadSeededTown() {
    const logins = Object.fromEntries(
        await Promise.all(readJson('../accounts.json').map(signInAs)),
    );
    const inboxEntries = await listOwnedDocuments('inboxEntries', logins.member);
    const [folder] = await listOwnedDocuments('saveFolders', logins.member);
    const findConversationId = (predicate) =>
        inboxEntries.map((entry) => entry.data()).find(predicate).conversationId;

    return {
        ...logins,
        newMember: await createMember(),
        onboardingAccount: await registerAccount(),
        bannedMember: await createBannedMember(),
        gymPosition: await readDocument(`gyms/${logins.gym.id}`),
        chatId: findConversationId(
            ({ kind, members }) => kind === 'direct' && members[0].id === logins.dater.id,
        ),
        groupId: findConversationId(({ kind }) => kind === 'group'),
        folderId: folder.id,
    };
}
