/** Replaces the Firebase client with one that answers from serverData.js and opens no socket. */
import { onAuthStateChanged } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { ACTION_REPLIES, DOCUMENTS } from './serverData.js';

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

// A document reference is its path, and a query is its collection's name. Filters are ignored.
const firestore = {
    doc: (_db, path) => path,
    collection: (_db, name) => name,
    query: (collectionName) => collectionName,
    where: jest.fn(),
    orderBy: jest.fn(),
    limit: jest.fn(),
    documentId: jest.fn(),
    disableNetwork: jest.fn(),
    enableNetwork: jest.fn(),
    getDocFromServer: jest.fn(),
    getDocsFromServer: jest.fn(),
    onSnapshot: jest.fn(),
    lite: { runTransaction: jest.fn() },
};

const metadata = { fromCache: false };
let signedInUserId = null;

function getDocumentSnapshot(path) {
    const fields = DOCUMENTS[path];
    return { metadata, id: path.split('/')[1], data: () => fields };
}

function getSnapshot(path) {
    if (path.includes('/')) return getDocumentSnapshot(path);
    const documentPaths = Object.keys(DOCUMENTS).filter((key) => key.startsWith(`${path}/`));
    return { metadata, docs: documentPaths.map(getDocumentSnapshot) };
}

async function answerAction({ action }) {
    if (!(action in ACTION_REPLIES)) console.error(`ACTION_REPLIES has no entry for ${action}.`);
    const reply = ACTION_REPLIES[action];
    return { data: typeof reply === 'function' ? reply(signedInUserId) : reply };
}

firestore.getDocFromServer.mockImplementation(async (path) => getSnapshot(path));
firestore.getDocsFromServer.mockImplementation(async (path) => getSnapshot(path));
httpsCallable.mockReturnValue(answerAction);
firestore.onSnapshot.mockImplementation((path, _options, onNext) => {
    const timer = setTimeout(() => onNext(getSnapshot(path)));
    return () => clearTimeout(timer);
});

export const firebase = {
    auth: { authStateReady: async () => {}, currentUser: null },
    loadFirestore: async () => firestore,
};

/** Reports that `userId` has signed in, or with null that the member has signed out. */
export function emitAuthState(userId) {
    signedInUserId = userId;
    for (const [, listener] of onAuthStateChanged.mock.calls) listener(userId && { uid: userId });
}
