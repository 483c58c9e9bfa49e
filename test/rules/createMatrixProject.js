/**
 * A seeded project for the rules matrix, which the other rules tests do not clear. Its clients use
 * the REST SDK, whose requests run concurrently.
 */
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { initializeApp } from 'firebase/app';
import {
    collection,
    connectFirestoreEmulator,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    getFirestore,
    query,
    setDoc,
    setLogLevel,
    updateDoc,
    writeBatch,
} from 'firebase/firestore/lite';
import { PROJECT_ID } from '../../dev/project.js';
import { getStackPorts, LOOPBACK_HOST } from '../../dev/stack/environment.js';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import { DAY_MS } from '../../functions/domain/time.js';
import rows from './matrixRows.js';

/** Whose documents each role requests. A role's name is also its user id. The owner is private. */
const SUBJECTS_BY_ROLE = {
    owner: 'owner',
    follower: 'owner',
    stranger: 'owner',
    moderator: 'owner',
    blocked: 'owner',
    banned: 'banned',
    noProfile: 'noProfile',
    signedOut: 'owner',
};
const SUBJECT_IDS = ['owner', 'banned', 'noProfile'];

export const ROLES = Object.keys(SUBJECTS_BY_ROLE);

const getPath = (row, userId) => `${row.name}/${row.getId(userId)}`;
const getData = (row, userId) => ({ v: FORMAT_VERSION, ...row.getFields(userId) });

const OPERATIONS = {
    get: (db, row, userId) => getDoc(doc(db, getPath(row, userId))),
    list: (db, row, userId) => getDocs(query(collection(db, row.name), ...row.getFilters(userId))),
    create: (db, row, userId) => setDoc(doc(db, getPath(row, userId)), getData(row, userId)),
    update: (db, row, userId) => updateDoc(doc(db, getPath(row, userId)), row.changes),
    delete: (db, row, userId) => deleteDoc(doc(db, getPath(row, userId))),
};

function buildMember(userId, { status = 'active', type = 'member', isPrivate = false } = {}) {
    return [
        [`users/${userId}`, { status, type, discoverable: false }],
        [`profiles/${userId}`, { status, isPrivate }],
    ];
}

function buildPrerequisites(userId) {
    const conversationId = `chat-${userId}`;
    return [
        [`saveFolders/folder-${userId}`, { userId }],
        [
            `inboxEntries/${conversationId}_${userId}`,
            {
                conversationId,
                userId,
                kind: 'group',
                isTextOnly: false,
                historyStartsAt: new Date(0),
            },
        ],
    ];
}

const HOST_POST = { authorId: 'host', state: 'published' };
const BASE_DOCUMENTS = [
    ...['host', 'follower', 'stranger', 'blocked'].flatMap((userId) => buildMember(userId)),
    ...buildMember('owner', { isPrivate: true }),
    ...buildMember('moderator', { type: 'moderator' }),
    ...buildMember('banned', { status: 'banned' }),
    ['users/noProfile', { status: 'onboarding', discoverable: false }],
    ['follows/follower_owner', { status: 'active' }],
    ['follows/blocked_owner', { status: 'active' }],
    ['blocks/owner_blocked', {}],
    ['posts/photo', { ...HOST_POST, type: 'photo' }],
    ['posts/story', { ...HOST_POST, type: 'story', expiresAt: new Date(Date.now() + DAY_MS) }],
    ...SUBJECT_IDS.flatMap(buildPrerequisites),
];
const ROW_DOCUMENTS = rows
    .filter(({ name }) => !['users', 'profiles'].includes(name))
    .flatMap((row) =>
        SUBJECT_IDS.map((userId) => [
            getPath(row, userId),
            { ...getData(row, userId), ...row.serverFields },
        ]),
    );

setLogLevel('silent');

export default async function createMatrixProject(name, rules) {
    const projectId = `${PROJECT_ID}-${name}`;
    const port = getStackPorts().firestore;

    function connectClient(appName, mockUserToken) {
        const db = getFirestore(initializeApp({ projectId }, `${name}-${appName}`));
        connectFirestoreEmulator(db, LOOPBACK_HOST, port, { mockUserToken });
        return db;
    }

    // The emulator lets the literal token "owner" bypass the rules.
    const adminDb = connectClient('admin', 'owner');
    const dbsByRole = mapValues(SUBJECTS_BY_ROLE, (_subjectId, role) =>
        connectClient(role, role === 'signedOut' ? undefined : { sub: role }),
    );

    function seedDocuments(documents) {
        const batch = writeBatch(adminDb);
        documents.forEach(([path, data]) => batch.set(doc(adminDb, path), data));
        return batch.commit();
    }

    async function isAllowed(operation, row, role) {
        try {
            await OPERATIONS[operation](dbsByRole[role], row, SUBJECTS_BY_ROLE[role]);
            return true;
        } catch (error) {
            if (error.code !== 'permission-denied') throw error;
            return false;
        }
    }

    const environment = await initializeTestEnvironment({
        projectId,
        firestore: { host: LOOPBACK_HOST, port, rules },
    });
    await environment.clearFirestore();
    await seedDocuments(BASE_DOCUMENTS);
    return { isAllowed, seedRowDocuments: () => seedDocuments(ROW_DOCUMENTS) };
}
