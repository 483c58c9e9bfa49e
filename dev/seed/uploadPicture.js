/** Stores a drawn picture and its thumbnail as a member's upload. */
import { memoize } from 'es-toolkit';
import sharp from 'sharp';
import { uploadBytes } from '../standIns/serverServices.js';
import drawPicture from './pictures/drawPicture.js';

const THUMBNAIL_WIDTH = 360;
const WEBP_OPTIONS = { quality: 90, effort: 1 };

const renderFiles = memoize((svg) => {
    const image = sharp(Buffer.from(svg)).removeAlpha().webp(WEBP_OPTIONS);
    return Promise.all([image.toBuffer(), image.clone().resize(THUMBNAIL_WIDTH).toBuffer()]);
});

/** Resolves with a photo reference: { id, thumbnailId, width, height }. */
export default async function uploadPicture(owner, { scene, palette, width = 864, height = 1080 }) {
    const metadata = { ownerId: owner.id, kind: 'image', contentType: 'image/webp' };
    const files = await renderFiles(drawPicture({ scene, palette, width, height }));
    const [photo, thumbnail] = await Promise.all(
        files.map((bytes) => uploadBytes(bytes, metadata)),
    );
    return { id: photo.id, thumbnailId: thumbnail.id, width, height };
}
