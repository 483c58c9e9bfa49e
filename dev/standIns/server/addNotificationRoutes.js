/** Records push notifications and queues each one for the device tokens it was sent to. */
import express from 'express';

export default function addNotificationRoutes({ appRouter, internalRouter }) {
    const notifications = [];
    const queuesByToken = new Map();

    internalRouter
        .route('/notifications')
        .get((request, response) =>
            response.json(notifications.filter(({ userId }) => userId === request.query.userId)),
        )
        .post(express.json(), (request, response) => {
            const { userId, payload, tokens = [] } = request.body;
            notifications.push({ userId, payload, tokens });
            for (const token of tokens) {
                const queue = queuesByToken.get(token) ?? [];
                queuesByToken.set(token, [...queue, { userId, payload }]);
            }
            response.sendStatus(204);
        });

    appRouter.post('/deliveries/:token', ({ params: { token } }, response) => {
        response.json(queuesByToken.get(token) ?? []);
        queuesByToken.delete(token);
    });
}
