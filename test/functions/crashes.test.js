/** The crash function. */
import { createClient } from '../support/clients.js';
import { createMember } from '../support/members.js';
import { readCrashes } from '../support/standIns.js';

const REPORT = {
    name: 'TypeError',
    code: null,
    frames: ['renderRow@index.android.bundle:1:4242'],
    source: 'render',
    screen: 'Inbox',
    platform: 'android',
    appVersion: '1.0.0',
};

test("a report reaches the sink without extra fields or the caller's id", async () => {
    const member = await createMember();

    await member.call('crashes', 'recordCrash', { ...REPORT, message: 'Legs at six?', lat: 51.5 });

    expect((await readCrashes()).at(-1)).toEqual({ ...REPORT, receivedAt: expect.any(String) });
});

test('free text in place of a stack frame is refused', async () => {
    const report = { ...REPORT, frames: ['weight 82.4 kg'] };

    await expect(createClient().call('crashes', 'recordCrash', report)).rejects.toMatchObject({
        code: 'functions/invalid-argument',
    });
});
