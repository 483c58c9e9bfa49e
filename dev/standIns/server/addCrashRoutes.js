/** The crash sink: logs each report and keeps it for tests to read. */
import express from 'express';

export default function addCrashRoutes({ internalRouter }, { log }) {
    const entries = [];

    internalRouter
        .route('/crashes')
        .get((request, response) => response.json(entries))
        .post(express.json(), (request, response) => {
            entries.push(request.body);
            log(`[crash] ${JSON.stringify(request.body)}`);
            response.sendStatus(204);
        });
}
