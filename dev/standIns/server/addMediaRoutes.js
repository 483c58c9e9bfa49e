/** Media routes. The app's uploads and removals are bound to its verified ID token. */
import express from 'express';

const MAX_FILE_SIZE = '300mb';
const MEDIA_KINDS = ['image', 'video', 'audio'];
const DEFAULT_CONTENT_TYPE = 'application/octet-stream';

export default function addMediaRoutes({ appRouter, internalRouter }, { media, verifyIdToken }) {
    const readBody = express.raw({ type: () => true, limit: MAX_FILE_SIZE });

    async function requireUser(request, response, next) {
        const idToken = request.get('Authorization')?.replace('Bearer ', '');
        try {
            response.locals.userId = (await verifyIdToken(idToken)).uid;
        } catch {
            return response.status(401).send('The Authorization header needs a valid ID token.');
        }
        next();
    }

    function requireOwner(request, response, next) {
        const metadata = media.getMetadata(request.params.id);
        if (metadata && metadata.ownerId !== response.locals.userId) {
            return response.status(403).send('The file belongs to another user.');
        }
        next();
    }

    async function addFile(request, response, ownerId) {
        const { kind } = request.query;
        if (!MEDIA_KINDS.includes(kind)) {
            return response.status(400).send(`kind must be one of ${MEDIA_KINDS.join(', ')}.`);
        }
        if (!request.body?.length) {
            return response.status(400).send('The request body is empty.');
        }
        const contentType = request.get('Content-Type') || DEFAULT_CONTENT_TYPE;
        const id = await media.add(request.body, {
            ownerId,
            kind,
            contentType,
            idempotencyKey: request.get('Idempotency-Key'),
        });
        response.status(201).json({ id });
    }

    function sendFile(request, response) {
        const metadata = media.getMetadata(request.params.id);
        if (!metadata) {
            return response.sendStatus(404);
        }
        response.sendFile(request.params.id, {
            root: media.directory,
            maxAge: '1y',
            immutable: true,
            // The uploader chooses the content type, so the file must never run as a page.
            headers: { 'Content-Type': metadata.contentType, 'Content-Security-Policy': 'sandbox' },
        });
    }

    async function removeFile(request, response) {
        await media.remove(request.params.id);
        response.sendStatus(204);
    }

    appRouter.post('/media', requireUser, readBody, (request, response) =>
        addFile(request, response, response.locals.userId),
    );
    appRouter.route('/media/:id').get(sendFile).delete(requireUser, requireOwner, removeFile);

    internalRouter
        .route('/media')
        .get((request, response) => response.json(media.listByOwner(request.query.ownerId)))
        .post(readBody, (request, response) => addFile(request, response, request.query.ownerId));
    internalRouter.route('/media/:id').get(sendFile).delete(removeFile);
    internalRouter.get('/media/:id/metadata', (request, response) =>
        response.json(media.getMetadata(request.params.id)),
    );
}
