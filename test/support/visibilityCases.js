/**
 * Who may see whom. The rules tests and the functions tests both run every case.
 * `follow` is the viewer's follow of the owner. It is made before any block, ban or deletion.
 */
import { VISIBILITY } from '../../functions/domain/visibility.js';

const { none, profile, content } = VISIBILITY;
const LEVELS = [none, profile, content];

export const VISIBILITY_CASES = [
    { title: 'a stranger to a public account', expected: content },
    { title: 'a follower of a public account', follow: 'active', expected: content },
    { title: 'a stranger to a private account', isPrivate: true, expected: profile },
    {
        title: 'a member whose request waits',
        isPrivate: true,
        follow: 'requested',
        expected: profile,
    },
    { title: 'an approved follower', isPrivate: true, follow: 'active', expected: content },
    {
        title: 'a member whom a private account follows',
        isPrivate: true,
        isFollowedByOwner: true,
        expected: profile,
    },
    {
        title: 'a follower who blocked the owner',
        follow: 'active',
        blocker: 'viewer',
        expected: none,
    },
    {
        title: 'a follower whom the owner blocked',
        follow: 'active',
        blocker: 'owner',
        expected: none,
    },
    { title: 'a follower of a banned account', follow: 'active', status: 'banned', expected: none },
    {
        title: 'a follower of a deleted account',
        follow: 'active',
        status: 'deleted',
        expected: none,
    },
];

/** Maps each surface's name to whether `visibilityCase` should show it. */
export function getExpectedResults(surfaces, visibilityCase) {
    const isShown = ({ level }) => LEVELS.indexOf(visibilityCase.expected) >= LEVELS.indexOf(level);
    return Object.fromEntries(surfaces.map((surface) => [surface.name, isShown(surface)]));
}

/** Maps each surface's name to the result of its `isShown(scene)`. */
export async function getActualResults(surfaces, scene) {
    const results = surfaces.map(async ({ name, isShown }) => [name, await isShown(scene)]);
    return Object.fromEntries(await Promise.all(results));
}
