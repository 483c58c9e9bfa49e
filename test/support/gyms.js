/** Creates gyms and positions, and checks in, links and collaborates as the app does. */
import { randomUUID } from 'node:crypto';
import { random, range } from 'es-toolkit';
import { doc, updateDoc } from 'firebase/firestore';
import createDocuments from '../../dev/seed/createDocuments.js';
import { getParentCell } from '../../functions/domain/grid.js';
import { adminDb } from './admin.js';
import { createMember } from './members.js';

/**
 * Tests share a database, so each one uses its own random point south of 45° north. A test with a
 * wide radius could still reach another's point, and uses a fixed one further north.
 */
export function createUniquePosition() {
    return { lat: random(-60, 45), lng: random(-170, 170) };
}

/** Resolves with a gym account that also has its `position`. */
export async function createGym({
    position = createUniquePosition(),
    name = 'Ironworks',
    ...options
} = {}) {
    const account = await createMember({ type: 'gym', name, gym: position, ...options });
    return { ...account, position };
}

export function setDiscoverable(member, discoverable) {
    return updateDoc(doc(member.db, `users/${member.id}`), { discoverable });
}

export async function createDiscoverableMember(options) {
    const member = await createMember(options);
    await setDiscoverable(member, true);
    return member;
}

export async function sharePosition(member, position) {
    await setDiscoverable(member, true);
    await member.call('location', 'savePosition', position);
}

export async function createMemberAt(position, options) {
    const member = await createMember(options);
    await sharePosition(member, position);
    return member;
}

/** Returns a discoverable member's position as an input of createDocuments. */
export function buildPositionDocument(userId, cell) {
    return {
        path: `positions/${userId}`,
        cell,
        parentCell: getParentCell(cell),
        discoverable: true,
        sortKey: randomUUID(),
    };
}

export function checkIn(member, gym, fields) {
    return member.call('gyms', 'checkIn', { gymId: gym.id, position: gym.position, ...fields });
}

/** Lists generated members, who have no Auth account, under training now at `gym`. */
export function addToRoster(gym, members, fields) {
    const entry = {
        at: new Date(),
        category: 'legs',
        isFriendsOnly: false,
        spotExpiresAt: null,
        isListed: true,
        ...fields,
    };
    const entries = Object.fromEntries(members.map(({ id }) => [id, entry]));
    return adminDb.doc(`gymRosters/${gym.id}`).set({ entries }, { merge: true });
}

/** Generates `count` discoverable members who are training at `gym`. Resolves with their ids. */
export async function generateTrainingMembers(gym, count, fields) {
    const members = range(count).map((index) => ({ id: randomUUID(), name: `Lifter ${index}` }));
    const account = { type: 'member', status: 'active' };
    await createDocuments(
        members.flatMap(({ id, name }) => [
            { ...account, path: `users/${id}`, discoverable: true },
            { ...account, path: `profiles/${id}`, handle: id, name, photo: null, isPrivate: true },
        ]),
    );
    await addToRoster(gym, members, fields);
    return members.map(({ id }) => id);
}

export function saveTrainerProfile(member, { gyms = [], specialties = [] } = {}) {
    const affiliationGymIds = gyms.map((gym) => gym.id);
    return member.call('gyms', 'saveTrainerProfile', { affiliationGymIds, specialties });
}

export async function startCollaboration(gym, creator) {
    await creator.call('gyms', 'proposeCollaboration', { userId: gym.id });
    await gym.call('gyms', 'acceptCollaboration', { userId: creator.id });
}

/** Returns the browser context options that grant location access at `position`. */
export function getGeolocationOptions({ lat, lng }, accuracy = 10) {
    return {
        permissions: ['geolocation'],
        geolocation: { latitude: lat, longitude: lng, accuracy },
    };
}
