/** An active, a completed and a failed challenge for the member login, and two for others. */
import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { getUtcOffsetMin, toLocalDate } from '../../../functions/domain/time.js';
import { db } from '../../../functions/runtime/firebase.js';
import creditActiveDate from '../../../functions/streaks/creditActiveDate.js';
import runAction from '../runAction.js';

// Days before today. `storyDays` stand for stories that have since expired.
const CHALLENGES = [
    { handle: 'sam.trains', lengthDays: 30, startDay: 60, storyDays: range(30, 61) },
    { handle: 'sam.trains', lengthDays: 45, startDay: 27, storyDays: range(21, 28) },
    { handle: 'sam.trains', lengthDays: 45, startDay: 18, storyDays: [] },
    { handle: 'ana.lifts', lengthDays: 30, startDay: 6, storyDays: [] },
    { handle: 'coach_ty', lengthDays: 75, startDay: 22, storyDays: range(12, 23) },
];

export default async function seedChallenges({ now, getMember }) {
    const getTime = (daysAgo) => dayjs(now).subtract(daysAgo, 'day').valueOf();

    for (const { handle, lengthDays, startDay, storyDays } of CHALLENGES) {
        const member = getMember(handle);
        const startedAt = getTime(startDay);
        const input = { lengthDays, utcOffsetMin: getUtcOffsetMin(startedAt) };
        await runAction(member, 'streaks', 'startChallenge', input, { now: startedAt });
        for (const date of storyDays.map((daysAgo) => toLocalDate(getTime(daysAgo)))) {
            await db.runTransaction((transaction) =>
                creditActiveDate(transaction, member.id, date),
            );
        }
    }
}
