/** Exports and deletes accounts as the app does, and searches the server for what is left. */
import { signInWithEmailAndPassword } from 'firebase/auth';
import serverServices from '../../dev/standIns/serverServices.js';
import collectExport from '../../functions/domain/collectExport.js';
import { adminAuth, adminDb } from './admin.js';
import purgeDeletedAccounts from '../../functions/privacy/purgeDeletedAccounts.js';
import { getServerTime } from './clock.js';
import { listMediaIds } from './media.js';

/** Resolves with the joined `sections` and the raw replies as `pages`. */
export async function exportData(member) {
    const pages = [];
    const sections = await collectExport(async (cursor) => {
        pages.push(await member.call('privacy', 'exportData', { cursor }));
        return pages.at(-1);
    });
    return { sections, pages };
}

export async function deleteAccount(member) {
    await signInWithEmailAndPassword(member.auth, member.email, member.password);
    await member.call('privacy', 'deleteAccount');
}

export async function runPurge(services = serverServices) {
    await purgeDeletedAccounts({ services, now: await getServerTime() });
}

async function listServerRecords() {
    const collections = await adminDb.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    return snapshots.flatMap(({ docs }) =>
        docs.map((snapshot) => ({ path: snapshot.ref.path, data: snapshot.data() })),
    );
}

/** Resolves with the paths of the documents, Auth records and files that name `member`. */
export async function findMemberTraces(member) {
    const { id, handle, email } = member;
    const [records, { users }, mediaIds] = await Promise.all([
        listServerRecords(),
        adminAuth.getUsers([{ uid: id }, { email }]),
        listMediaIds(member),
    ]);
    const namesMember = (json) => [id, handle, email].some((text) => json.includes(text));
    return [
        ...records.filter((record) => namesMember(JSON.stringify(record))).map(({ path }) => path),
        ...users.map(({ uid }) => `auth/${uid}`),
        ...mediaIds.map((mediaId) => `mediaStore/${mediaId}`),
    ];
}
