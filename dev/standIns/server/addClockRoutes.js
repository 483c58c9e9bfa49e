/** The server's clock: real time plus an offset that tests move. */
import express from 'express';

export default function addClockRoutes({ internalRouter }) {
    let offsetMs = 0;

    internalRouter
        .route('/clock')
        .get((request, response) => response.json({ now: Date.now() + offsetMs }))
        .post(express.json(), (request, response) => {
            const { advanceMs } = request.body;
            if (!Number.isFinite(advanceMs)) {
                return response.status(400).send('advanceMs must be a number.');
            }
            offsetMs += advanceMs;
            response.sendStatus(204);
        })
        .delete((request, response) => {
            offsetMs = 0;
            response.sendStatus(204);
        });
}
