import { getUrl } from '../../dev/stack/environment.js';
import serverServices from '../../dev/standIns/serverServices.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { testMailer, testServerNotifier, testSmsSender } from '../contracts/senderContracts.js';
import testAppMediaStore from '../contracts/testAppMediaStore.js';
import testServerMediaStore from '../contracts/testServerMediaStore.js';
import { advanceClock, getServerTime } from '../support/clock.js';
import { createAppMediaStore, uploadMedia } from '../support/media.js';
import { createAccount } from '../support/members.js';
import { readOutbox } from '../support/standIns.js';

const { mediaStore, mailer, sms, notifier } = serverServices;

describe("the app's loopback MediaStore", () => {
    testAppMediaStore({
        createStore: async () => createAppMediaStore(await createAccount()),
        createFile: (text) => URL.createObjectURL(new Blob([text])),
        async readUrl(url) {
            const response = await fetch(url);
            return response.ok ? response.text() : null;
        },
    });
});

describe("the server's MediaStore", () => testServerMediaStore(mediaStore));

describe("the server's senders", () => {
    testMailer(mailer, readOutbox);
    testSmsSender(sms, readOutbox);
    testServerNotifier(notifier, async (token) => {
        const response = await fetch(`${getUrl('standIns')}/deliveries/${token}`, {
            method: 'POST',
        });
        return (await response.json()).map(({ payload }) => payload);
    });
});

describe('the stand-in server', () => {
    const VIDEO = { kind: 'video', contentType: 'video/mp4' };

    test('binds an upload to the member whose ID token came with it', async () => {
        const account = await createAccount();
        const id = await uploadMedia(account, 'content', VIDEO);
        expect(await mediaStore.getMetadata(id)).toMatchObject({ ownerId: account.id });
    });

    test('rejects an upload without an ID token', async () => {
        const url = `${getUrl('standIns')}/media?kind=image`;
        expect((await fetch(url, { method: 'POST', body: 'content' })).status).toBe(401);
    });

    test('serves a byte range', async () => {
        const id = await uploadMedia(await createAccount(), '0123456789', VIDEO);
        const response = await fetch(mediaStore.getUrl(id), { headers: { Range: 'bytes=2-4' } });
        expect([response.status, await response.text()]).toEqual([206, '234']);
    });

    test('escapes message text on the outbox page', async () => {
        await mailer.send({ to: 'page@example.com', subject: 'Hello', text: '<b>bold</b>' });
        const html = await (await fetch(getUrl('standIns'))).text();
        expect(html).toContain('&lt;b&gt;bold&lt;/b&gt;');
    });

    test('advances the clock', async () => {
        const startedAt = Date.now();
        await advanceClock(DAY_MS);
        expect(await getServerTime()).toBeGreaterThanOrEqual(startedAt + DAY_MS);
    });
});
