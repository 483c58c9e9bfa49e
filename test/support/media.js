/** Uploads media as a member, and inspects the media store. */
import sharp from 'sharp';
import { getUrl } from '../../dev/stack/environment.js';
import createLoopbackMediaStore from '../../dev/standIns/createLoopbackMediaStore.js';
import { requestStandIns } from '../../dev/standIns/requestStandIns.js';
import serverServices from '../../dev/standIns/serverServices.js';

const THUMBNAIL_WIDTH = 90;

/** The Node counterpart of dev/standIns/uploadFile.js. `localUri` is a blob: URL. */
async function uploadFile(url, localUri, { headers, signal }) {
    const body = await (await fetch(localUri)).blob();
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return { status: response.status, body: await response.text() };
}

export function createAppMediaStore({ auth }) {
    return createLoopbackMediaStore({ standInsUrl: getUrl('standIns'), auth, uploadFile });
}

/** Uploads `bytes` with the member's ID token. Resolves with the media id. */
export async function uploadMedia(member, bytes, { kind, contentType }) {
    const localUri = URL.createObjectURL(new Blob([bytes], { type: contentType }));
    const { id } = await createAppMediaStore(member).upload(localUri, kind);
    URL.revokeObjectURL(localUri);
    return id;
}

/** Uploads a plain picture and its thumbnail. Resolves with { id, thumbnailId, width, height }. */
export async function uploadImage(member, { width = 320, height = 400, color = '#2F6B9A' } = {}) {
    const [id, thumbnailId] = await Promise.all(
        [width, THUMBNAIL_WIDTH].map(async (outputWidth) => {
            const bytes = await sharp({ create: { width, height, channels: 3, background: color } })
                .resize(outputWidth)
                .webp()
                .toBuffer();
            return uploadMedia(member, bytes, { kind: 'image', contentType: 'image/webp' });
        }),
    );
    return { id, thumbnailId, width, height };
}

export async function hasMedia(id) {
    return (await serverServices.mediaStore.getMetadata(id)) !== null;
}

export const listMediaIds = (member) => serverServices.mediaStore.listByOwner(member.id);

export async function downloadMedia(id) {
    const response = await requestStandIns(`/media/${id}`);
    return Buffer.from(await response.arrayBuffer());
}
