/** Positions, trainers, collaborations and check-ins. Gives each member who is not a gym a `position`. */
import { range, round } from 'es-toolkit';
import { getDistance, getGreatCircleBearing } from 'geolib';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { adminDb } from '../../stack/admin.js';
import checkInSampleMembers from '../checkInSampleMembers.js';
import movePosition from '../movePosition.js';
import { PALETTE_NAMES } from '../pictures/drawPicture.js';
import publishPosts from '../publishPosts.js';
import readJson from '../readJson.js';
import runAction from '../runAction.js';
import uploadPicture from '../uploadPicture.js';

const CONTENT = readJson('content/places.json');
const HOME_DISTANCES_M = [400, 2200, 3100, 4000, 6500, 8200, 14_000];
const HISTORY_DAY_COUNT = 6;
const COORDINATE_DECIMALS = 5;

/** Moves the gym login to `center`, and the other gyms with it. */
async function moveGyms({ gyms, accounts, center }) {
    const origin = { lat: accounts.gym.lat, lng: accounts.gym.lng };
    for (const gym of gyms) {
        const { lat, lng } = movePosition(
            center,
            getDistance(origin, gym),
            getGreatCircleBearing(origin, gym),
        );
        gym.lat = round(lat, COORDINATE_DECIMALS);
        gym.lng = round(lng, COORDINATE_DECIMALS);
        await runAction(gym, 'gyms', 'moveGym', gym);
    }
}

async function seedPosition(member, index, { accounts, random }) {
    const distanceM = member.role ? 0 : HOME_DISTANCES_M[index % HOME_DISTANCES_M.length];
    member.position = movePosition(accounts.gym, distanceM, random.nextInteger(0, 359));
    if (member.isPrivate || member.role === 'moderator') return;

    await adminDb.doc(`users/${member.id}`).update({ discoverable: true });
    await runAction(member, 'location', 'savePosition', member.position);
}

function seedTrainer({ handle, gymHandles, specialties }, { getMember }) {
    const affiliationGymIds = gymHandles.map((gymHandle) => getMember(gymHandle).id);
    return runAction(getMember(handle), 'gyms', 'saveTrainerProfile', {
        specialties,
        affiliationGymIds,
    });
}

async function seedCollaboration(collaboration, { getMember, now }) {
    const [sender, recipient] = [collaboration.sender, collaboration.recipient].map(getMember);
    const options = { now: now - (collaboration.isAccepted ? 9 * DAY_MS : 4 * HOUR_MS) };
    await runAction(sender, 'gyms', 'proposeCollaboration', { userId: recipient.id }, options);
    if (collaboration.isAccepted) {
        await runAction(recipient, 'gyms', 'acceptCollaboration', { userId: sender.id }, options);
    }
}

async function seedCollaborativePost({ getMember, now, random }) {
    const { author: authorHandle, collaborator, picture, ...fields } = CONTENT.collaborativePost;
    const author = getMember(authorHandle);
    const photo = await uploadPicture(author, {
        ...picture,
        palette: random.pickItem(PALETTE_NAMES),
    });
    await publishPosts([
        {
            ...fields,
            author,
            createdAt: now - 7 * HOUR_MS,
            media: [{ ...photo, kind: 'image' }],
            collaboratorIds: [getMember(collaborator).id],
        },
    ]);
}

async function seedPastCheckIns({ members, accounts: { gym, member: login }, now, random }) {
    const regulars = members.filter(({ homeGymId, role }) => homeGymId === gym.id && !role);
    for (const daysAgo of range(HISTORY_DAY_COUNT, 0, -1)) {
        for (const member of [login, ...random.pickItems(regulars, random.nextInteger(1, 5))]) {
            const at = now - daysAgo * DAY_MS - random.nextInteger(0, HOUR_MS);
            const endedAt = at + random.nextInteger(45, 100) * MINUTE_MS;
            const input = {
                gymId: gym.id,
                position: gym,
                category: random.pickItem(member.categories),
            };
            await runAction(member, 'gyms', 'checkIn', input, { now: at });
            await runAction(member, 'gyms', 'checkOut', {}, { now: endedAt });
        }
    }
}

export default async function seedPlaces(town) {
    if (town.center) await moveGyms(town);
    const people = town.members.filter(({ type }) => type !== 'gym');
    await Promise.all(people.map((member, index) => seedPosition(member, index, town)));
    await Promise.all(CONTENT.trainers.map((trainer) => seedTrainer(trainer, town)));
    await Promise.all(
        CONTENT.collaborations.map((collaboration) => seedCollaboration(collaboration, town)),
    );
    await seedCollaborativePost(town);
    await seedPastCheckIns(town);
    await checkInSampleMembers();
}
