/** An app MediaStore backed by the stand-in server, so members and functions share its files. */
const HTTP_CREATED = 201;

export default function createLoopbackMediaStore({ standInsUrl, auth, uploadFile }) {
    const getUrl = (id) => `${standInsUrl}/media/${id}`;

    async function getAuthHeaders() {
        return { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
    }

    async function upload(localUri, kind, { idempotencyKey, onProgress, signal } = {}) {
        const { status, body } = await uploadFile(`${standInsUrl}/media?kind=${kind}`, localUri, {
            headers: {
                ...(await getAuthHeaders()),
                ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
            },
            onProgress,
            signal,
        });
        if (status !== HTTP_CREATED) {
            throw new Error(`Upload failed with status ${status}: ${body}`);
        }
        onProgress?.(1);
        const { id } = JSON.parse(body);
        return { id, url: getUrl(id) };
    }

    async function remove(id) {
        const response = await fetch(getUrl(id), {
            method: 'DELETE',
            headers: await getAuthHeaders(),
        });
        if (!response.ok) {
            throw new Error(`Removing media ${id} failed with status ${response.status}.`);
        }
    }

    return { upload, remove, getUrl };
}
