/** Removes the caller's uploads that no document uses, after they discard a queued write. */
import * as z from 'zod';
import { idSchema } from '../domain/commonSchemas.js';
import loadRecords from '../runtime/loadRecords.js';

const schema = z.object({ mediaIds: z.array(idSchema).max(30) });

async function discardUploads({ mediaIds }, { services: { mediaStore }, viewer }) {
    const attachedMedia = await loadRecords('media', mediaIds);
    const removals = mediaIds
        .filter((id) => !attachedMedia.has(id))
        .map(async (id) => {
            const metadata = await mediaStore.getMetadata(id);
            if (metadata?.ownerId === viewer.id) await mediaStore.remove(id);
        });
    await Promise.all(removals);
}

export default { schema, handler: discardUploads };
