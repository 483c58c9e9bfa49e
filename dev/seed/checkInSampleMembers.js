/** Checks in each sample member who has no open check-in, so that training now never stays empty. */
import { toRecord } from '../../functions/domain/records.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { adminDb } from '../stack/admin.js';
import readJson from './readJson.js';
import runAction from './runAction.js';

const { checkIns: SAMPLE_CHECK_INS } = readJson('content/places.json');

async function checkInSampleMember({ handle, category, minutesAgo, needsSpot }) {
    const { docs } = await adminDb.collection('profiles').where('handle', '==', handle).get();
    const [profile] = docs.map(toRecord);
    if (profile?.status !== 'active') return;

    const paths = [
        `activeCheckIns/${profile.id}`,
        `users/${profile.id}`,
        `gyms/${profile.homeGymId}`,
    ];
    const snapshots = await adminDb.getAll(...paths.map((path) => adminDb.doc(path)));
    const [activeCheckIn, user, gym] = snapshots.map(toRecord);
    if (activeCheckIn || !gym) return;

    const member = { id: profile.id, email: user.address };
    const input = { gymId: gym.id, position: gym, category };
    await runAction(member, 'gyms', 'checkIn', input, { now: Date.now() - minutesAgo * MINUTE_MS });
    if (needsSpot) await runAction(member, 'gyms', 'requestSpot');
}

export default async function checkInSampleMembers() {
    for (const checkIn of SAMPLE_CHECK_INS) await checkInSampleMember(checkIn);
}
