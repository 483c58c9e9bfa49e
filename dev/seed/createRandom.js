/** A seeded random number generator, so that generated data is the same on every run. */
import { createHash } from 'node:crypto';
import { sortBy } from 'es-toolkit';

export default function createRandom(seed) {
    let counter = 0;

    /** Returns a number in [0, 1). */
    function nextFloat() {
        counter += 1;
        return createHash('sha256').update(`${seed}:${counter}`).digest().readUInt32BE() / 2 ** 32;
    }

    /** Returns an integer from `min` to `max`, inclusive. */
    const nextInteger = (min, max) => min + Math.floor(nextFloat() * (max - min + 1));

    const pickItem = (items) => items[nextInteger(0, items.length - 1)];

    /** Returns up to `count` distinct items in random order. */
    function pickItems(items, count) {
        const rankedItems = items.map((item) => ({ item, rank: nextFloat() }));
        return sortBy(rankedItems, ['rank'])
            .slice(0, count)
            .map(({ item }) => item);
    }

    return { nextFloat, nextInteger, pickItem, pickItems };
}
