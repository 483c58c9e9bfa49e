/**
 * The Firebase SDK calls and the MediaStore that the outbox uses, over a server in memory.
 * Like the rules, it denies a write to a document that already exists, unless it raises a
 * receipt's sequence.
 */
import { onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { File } from 'expo-file-system';
import { runStep } from './faults.js';

export const server = { documents: new Map(), uploads: new Map(), areTriggersRunning: true };

function sendRequest(stepName, applyEffect) {
    return runStep(stepName, () => {
        if (!onlineManager.isOnline()) throw new Error('The phone is offline.');
        return applyEffect();
    });
}

function isDenied([path, data]) {
    const stored = server.documents.get(path);
    if (!stored || !data) return false;
    return path.startsWith('writeReceipts/') ? data.sequence <= stored.sequence : true;
}

function applyWrite([path, data]) {
    if (!data) {
        server.documents.delete(path);
        return;
    }
    const isPublished = data.state === 'pending' && server.areTriggersRunning;
    server.documents.set(
        path,
        isPublished ? { ...data, state: 'published', publishedAt: Date.now() } : data,
    );
}

const doc = (_db, path) => path;
const serverTimestamp = () => Date.now();

function runTransaction(_db, addWrites) {
    return sendRequest('firestore', async () => {
        const writes = [];
        await addWrites({
            get: async (path) => ({ exists: () => server.documents.has(path) }),
            set: (path, data) => writes.push([path, data]),
            delete: (path) => writes.push([path, null]),
        });
        const denied = writes.find(isDenied);
        if (denied) {
            throw Object.assign(new Error(`${denied[0]} exists.`), { code: 'permission-denied' });
        }
        writes.forEach(applyWrite);
    });
}

async function getDocFromServer(path) {
    const data = await sendRequest('firestore', () => server.documents.get(path));
    return { id: path.split('/')[1], data: () => data, metadata: { fromCache: false } };
}

function onSnapshot(path, _options, onNext, onError) {
    getDocFromServer(path).then(onNext, onError);
    return noop;
}

export const firestore = {
    doc,
    getDocFromServer,
    onSnapshot,
    lite: { doc, serverTimestamp, runTransaction },
};

/** Of the queued actions, only attachToMessage has a result: the message's media. */
export function httpsCallable() {
    return ({ input }) => sendRequest('functions', () => ({ data: input.upload }));
}

export const mediaStore = {
    upload(uri, _kind, { idempotencyKey, signal }) {
        const content = new File(uri).textSync();
        function storeUpload() {
            const id = `upload-${idempotencyKey ?? server.uploads.size}`;
            server.uploads.set(id, content);
            return { id };
        }
        return new Promise((resolve, reject) => {
            signal.addEventListener('abort', () => reject(new Error('The upload was aborted.')));
            sendRequest('upload', storeUpload).then(resolve, reject);
        });
    },
};

export function listDocuments(collectionName) {
    return [...server.documents]
        .filter(([path]) => path.startsWith(`${collectionName}/`))
        .map(([, data]) => data);
}
