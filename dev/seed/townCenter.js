/** The position of the sample town, which is that of the gym login. */
import { gymSchema } from '../../functions/domain/gymSchemas.js';
import { adminDb } from '../stack/admin.js';
import { SetupError } from '../stack/lifecycle.js';
import readJson from './readJson.js';

const centerSchema = gymSchema.pick({ lat: true, lng: true });

/** Parses the value of `--near`. */
export function parseTownCenter(text) {
    const [lat, lng, ...extraParts] = text.split(',');
    const { data } = centerSchema.safeParse({ lat, lng });
    if (!data || extraParts.length > 0) {
        throw new SetupError(
            `--near takes latitude,longitude such as --near=40.74,-73.99, not "${text}".`,
        );
    }
    return data;
}

export async function printTownCenter() {
    const { name } = readJson('content/gyms.json').find(({ role }) => role === 'gym');
    const { docs } = await adminDb.collection('gyms').get();
    const gyms = docs.map((snapshot) => snapshot.data());
    const gym = gyms.find((candidate) => candidate.name === name) ?? gyms[0];
    if (!gym) return;
    console.log(`\n${gym.name} is at ${gym.lat}, ${gym.lng}. To try Check in, Nearby and Swipe,`);
    console.log("set that location in the browser's developer tools (Sensors), or move the town");
    console.log('to yours: npm run dev -- --reset --near=LATITUDE,LONGITUDE');
}
