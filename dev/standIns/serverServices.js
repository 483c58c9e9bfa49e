/** The server's services. Function workers share no memory, so the stand-in server holds state. */
import { readFile, writeFile } from 'node:fs/promises';
import { getUrl } from '../stack/environment.js';
import { getJson, postJson, requestStandIns } from './requestStandIns.js';

const getMediaPath = (id) => `/media/${encodeURIComponent(id)}`;

export async function uploadBytes(bytes, { ownerId, kind, contentType }) {
    const response = await requestStandIns(`/media?${new URLSearchParams({ ownerId, kind })}`, {
        method: 'POST',
        headers: { 'Content-Type': contentType },
        body: bytes,
    });
    return response.json();
}

const mediaStore = {
    getMetadata: (id) => getJson(`${getMediaPath(id)}/metadata`),
    getUrl: (id) => getUrl('standIns') + getMediaPath(id),
    listByOwner: (ownerId) => getJson('/media', { ownerId }),
    upload: async (filePath, metadata) => uploadBytes(await readFile(filePath), metadata),
    async download(id, filePath) {
        const response = await requestStandIns(getMediaPath(id));
        await writeFile(filePath, response.body);
    },
    async remove(id) {
        await requestStandIns(getMediaPath(id), { method: 'DELETE' });
    },
};

const serverServices = {
    mediaStore,
    notifier: {
        send: (userId, payload, tokens) => postJson('/notifications', { userId, payload, tokens }),
    },
    mailer: { send: (message) => postJson('/outbox', { channel: 'mail', ...message }) },
    sms: { send: (message) => postJson('/outbox', { channel: 'sms', ...message }) },
    clock: { now: async () => (await getJson('/clock')).now },
    crashSink: { write: (entry) => postJson('/crashes', entry) },
};

export default serverServices;
