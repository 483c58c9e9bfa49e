/** The Express app that holds the stand-ins' state for the app, the functions and tests. */
import cors from 'cors';
import express from 'express';
import addClockRoutes from './addClockRoutes.js';
import addCrashRoutes from './addCrashRoutes.js';
import addMediaRoutes from './addMediaRoutes.js';
import addNotificationRoutes from './addNotificationRoutes.js';
import addOutboxRoutes from './addOutboxRoutes.js';
import openMediaDirectory from './openMediaDirectory.js';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

// The /internal routes have no authentication, so they stay local even with --lan.
function requireLoopback(request, response, next) {
    if (![request.ip, request.hostname].every((host) => LOOPBACK_HOSTS.includes(host))) {
        return response.status(403).send('This route accepts only loopback requests.');
    }
    next();
}

export default async function createStandInServer({ mediaDirectory, verifyIdToken, log }) {
    const routers = { appRouter: express.Router(), internalRouter: express.Router() };
    addMediaRoutes(routers, { media: await openMediaDirectory(mediaDirectory), verifyIdToken });
    addNotificationRoutes(routers);
    addOutboxRoutes(routers, { log });
    addClockRoutes(routers);
    addCrashRoutes(routers, { log });

    return express()
        .get('/', (request, response) => response.redirect('/internal'))
        .use('/internal', requireLoopback, routers.internalRouter)
        .use(cors({ maxAge: 3600 }), routers.appRouter);
}
