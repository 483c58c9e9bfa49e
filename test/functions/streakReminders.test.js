import { doc, updateDoc } from 'firebase/firestore';
import { readDocument, waitForDocument } from '../support/admin.js';
import { createMember } from '../support/members.js';
import runSweeps from '../support/runSweeps.js';
import { readNotifications } from '../support/standIns.js';
import { publishPostAt, setServerTime } from '../support/streaks.js';

let member;

const updateSettings = (settings) => updateDoc(doc(member.db, `users/${member.id}`), settings);

/** Changes the time zone and waits until the next check has moved to `expectedTime`. */
async function changeTimeZone(timeZone, expectedTime) {
    await updateSettings({ timeZone });
    const isRescheduled = ({ remindAt }) => remindAt.toMillis() === Date.parse(expectedTime);
    await waitForDocument(`streaks/${member.id}`, isRescheduled);
}

/** Resolves with every push that the member has received up to then. */
async function runSweepsAt(isoTime) {
    await setServerTime(isoTime);
    await runSweeps();
    return readNotifications(member);
}

// Berlin's clocks go forward in the night after this post.
beforeEach(async () => {
    member = await createMember();
    await publishPostAt(member, '2026-03-28T10:00+01:00', { utcOffsetMin: 60 });
    await changeTimeZone('Europe/Berlin', '2026-03-29T19:00+02:00');
});

test("a streak at risk is reminded at 19:00 in the member's time zone", async () => {
    expect(await runSweepsAt('2026-03-29T18:55+02:00')).toEqual([]);
    expect(await runSweepsAt('2026-03-29T19:01+02:00')).toMatchObject([
        {
            kind: 'streakReminder',
            title: 'Your 1-day streak ends at midnight',
            path: '/progress/streak',
        },
    ]);
});

test('overlapping and later sweeps send one reminder', async () => {
    await setServerTime('2026-03-29T19:01+02:00');
    await Promise.all([runSweeps(), runSweeps()]);
    expect(await runSweepsAt('2026-03-29T23:00+02:00')).toHaveLength(1);
});

test('flying west after the reminder does not repeat it that day', async () => {
    await runSweepsAt('2026-03-29T19:01+02:00');
    await changeTimeZone('America/New_York', '2026-03-29T19:00-04:00');
    expect(await runSweepsAt('2026-03-29T19:01-04:00')).toHaveLength(1);
});

test('flying east brings the reminder forward', async () => {
    await changeTimeZone('Asia/Tokyo', '2026-03-29T19:00+09:00');
    expect(await runSweepsAt('2026-03-29T19:01+09:00')).toHaveLength(1);
});

test('an unknown time zone is treated as UTC', async () => {
    await changeTimeZone('Mars/Olympus', '2026-03-29T19:00Z');
    expect(await runSweepsAt('2026-03-29T19:01Z')).toHaveLength(1);
});

test('a post moves the reminder to the next evening', async () => {
    await publishPostAt(member, '2026-03-29T18:00+02:00', { utcOffsetMin: 120 });
    expect(await runSweepsAt('2026-03-29T19:01+02:00')).toEqual([]);
    expect(await runSweepsAt('2026-03-30T19:01+02:00')).toHaveLength(1);
});

test('the Settings switch turns the reminder off', async () => {
    await updateSettings({ mutedNotificationKinds: ['streakReminder'] });
    expect(await runSweepsAt('2026-03-29T19:01+02:00')).toEqual([]);
});

test('a lost streak gets no reminder and no further check', async () => {
    expect(await runSweepsAt('2026-03-30T00:05+02:00')).toEqual([]);
    expect((await readDocument(`streaks/${member.id}`)).remindAt).toBeNull();
});
