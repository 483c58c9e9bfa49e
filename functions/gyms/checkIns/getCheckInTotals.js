/** Returns the number of check-ins at the caller's gym on each of seven days, oldest first. */
import { range } from 'es-toolkit/math';
import * as z from 'zod';
import { joinIds } from '../../domain/records.js';
import { addDays } from '../../domain/time.js';
import loadRecords from '../../runtime/loadRecords.js';
import requireGymAccount from '../requireGymAccount.js';
import loadGymDate from './loadGymDate.js';

const DAYS_PER_WEEK = 7;
const MAX_WEEKS_AGO = 520;

const schema = z.object({ weeksAgo: z.int().min(0).max(MAX_WEEKS_AGO).default(0) });

async function getCheckInTotals({ weeksAgo }, { viewer, now }) {
    requireGymAccount(viewer);
    const lastDate = addDays(await loadGymDate(viewer.id, now), -weeksAgo * DAYS_PER_WEEK);
    const dates = range(1 - DAYS_PER_WEEK, 1).map((dayOffset) => addDays(lastDate, dayOffset));
    const getTotalId = (date) => joinIds(viewer.id, date);
    const totals = await loadRecords('checkInTotals', dates.map(getTotalId));
    return dates.map((date) => ({ date, count: totals.get(getTotalId(date))?.count ?? 0 }));
}

export default { schema, handler: getCheckInTotals };
