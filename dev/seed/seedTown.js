/**
 * Seeds the sample town by running every file in steps/ in name order. A step's default export
 * takes the town so far: { now, random, members, gyms, accounts, follows, posts, getMember }.
 */
import { readdir } from 'node:fs/promises';
import { runWithoutTriggers } from '../stack/functionsEmulator.js';
import createRandom from './createRandom.js';
import runTriggers from './runTriggers.js';

const STEPS_URL = new URL('steps/', import.meta.url);

function createTown() {
    const members = [];

    function getMember(handle) {
        const member = members.find((candidate) => candidate.handle === handle);
        if (!member) throw new Error(`No seeded member has the handle "${handle}".`);
        return member;
    }

    return { now: Date.now(), members, gyms: [], accounts: {}, follows: [], posts: [], getMember };
}

/** @param center The `{ lat, lng }` to move the town to. By default it stays at its own. */
export default function seedTown({ center } = {}) {
    const town = { ...createTown(), center };
    return runWithoutTriggers(async () => {
        for (const fileName of (await readdir(STEPS_URL)).sort()) {
            const { default: runStep } = await import(new URL(fileName, STEPS_URL));
            const startedAt = Date.now();
            town.random = createRandom(fileName);
            await runStep(town);
            await runTriggers();
            console.log(`  ${fileName} (${Date.now() - startedAt} ms)`);
        }
    });
}
