/** The mail and SMS outbox: each message is logged and listed on a local page. */
import { escape } from 'es-toolkit';
import express from 'express';

function renderMessage({ channel, to, subject = '', text, sentAt }) {
    return `<article>
        <small>${escape(channel)} to <b>${escape(to)}</b> at ${new Date(sentAt).toLocaleString()}</small>
        <h2>${escape(subject)}</h2>
        <p>${escape(text)}</p>
    </article>`;
}

function renderPage(messages) {
    return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width">
    <title>Liftfolk outbox</title>
    <style>
        body { font: 15px system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
        article { background: #f4f5f7; border-radius: 16px; padding: 1rem; margin: 1rem 0; }
        h2 { font-size: 17px; }
        p { white-space: pre-wrap; margin: 0; }
    </style>
    <h1>Mail and SMS outbox</h1>
    ${messages.toReversed().map(renderMessage).join('') || '<p>Nothing has been sent yet.</p>'}
    </html>`;
}

export default function addOutboxRoutes({ internalRouter }, { log }) {
    const messages = [];

    internalRouter.get('/', (request, response) => response.send(renderPage(messages)));
    internalRouter
        .route('/outbox')
        .get((request, response) =>
            response.json(messages.filter(({ to }) => to === request.query.to)),
        )
        .post(express.json(), ({ body: message }, response) => {
            messages.push({ ...message, sentAt: Date.now() });
            log(`[${message.channel}] ${JSON.stringify({ to: message.to, text: message.text })}`);
            response.sendStatus(204);
        });
}
