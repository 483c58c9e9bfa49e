import { range } from 'es-toolkit';
import createDocuments from '../../dev/seed/createDocuments.js';
import { buildSearchPrefixes } from '../../functions/domain/searchTerms.js';
import { readDocument } from '../support/admin.js';
import {
    createMember,
    createUniqueName,
    followMember,
    registerAccount,
} from '../support/members.js';
import { blockMember, listIds } from '../support/social.js';

// Every name and query holds this word, which keeps other tests' members out of the results.
const [, UNIQUE_WORD] = createUniqueName().split('_');

const accounts = {};
let viewer;

const search = (text, type) =>
    listIds(viewer, 'search', 'searchProfiles', { text: `${text} ${UNIQUE_WORD}`, type });
const listSuggestions = (member) => listIds(member, 'search', 'suggestAccounts');

beforeAll(async () => {
    [accounts.elan, accounts.lodz, accounts.trainer] = await Promise.all([
        createMember({ type: 'gym', name: `Élan Gym ${UNIQUE_WORD}` }),
        createMember({ type: 'gym', name: `Łódź Barbell ${UNIQUE_WORD}` }),
        createMember({ type: 'trainer', name: `Zoë Coach ${UNIQUE_WORD}` }),
    ]);
    [viewer, accounts.gymMate] = await Promise.all([
        createMember({ homeGymId: accounts.elan.id }),
        createMember({ homeGymId: accounts.elan.id, name: `Zoe Lifter ${UNIQUE_WORD}` }),
    ]);
});

test.each([
    ['elan', 'elan'],
    ['lodz', 'lodz'],
    ['barb', 'lodz'],
    [' BARB  łó ', 'lodz'],
    ['coach zoe', 'trainer'],
])('"%s" finds only the %s account', async (text, accountName) => {
    expect(await search(text)).toEqual([accounts[accountName].id]);
});

test('every word must match', async () => {
    expect(await search('elan barb')).toEqual([]);
});

test('the type filter leaves out other accounts', async () => {
    expect(await search('zoe', 'trainer')).toEqual([accounts.trainer.id]);
});

test("a member of the caller's gym ranks first", async () => {
    expect(await search('zoe')).toEqual([accounts.gymMate.id, accounts.trainer.id]);
});

test('a handle is found as typed with @ and capitals', async () => {
    const text = `@${accounts.trainer.handle.toUpperCase()}`;
    expect(await listIds(viewer, 'search', 'searchProfiles', { text })).toEqual([
        accounts.trainer.id,
    ]);
});

test('text without a letter or digit finds no one', async () => {
    expect(await listIds(viewer, 'search', 'searchProfiles', { text: '?! 💪' })).toEqual([]);
});

describe('with more matches than one page', () => {
    const text = `paged${UNIQUE_WORD}`;
    const ids = range(10, 32).map((index) => `${text}${index}`);
    let searcher;

    // The last account is at the searcher's gym, so the first page lists it out of id order.
    beforeAll(async () => {
        const gym = await createMember({ type: 'gym' });
        searcher = await createMember({ homeGymId: gym.id });
        const profile = await readDocument(`profiles/${searcher.id}`);
        const fields = {
            name: text,
            searchPrefixes: buildSearchPrefixes(text),
            createdAt: Date.now(),
        };
        await createDocuments(
            ids.flatMap((id) => [
                {
                    ...profile,
                    ...fields,
                    path: `profiles/${id}`,
                    handle: id,
                    homeGymId: id === ids.at(-1) ? gym.id : null,
                },
                { ...fields, path: `gyms/${id}`, address: '1 Test Street', lat: 0, lng: 0 },
            ]),
        );
    });

    test.each(['searchProfiles', 'searchGyms'])('%s lists each of them once', async (action) => {
        const firstPage = await searcher.call('search', action, { text });
        const lastPage = await searcher.call('search', action, {
            text,
            cursor: firstPage.nextCursor,
        });

        expect([...firstPage.items, ...lastPage.items].map(({ id }) => id).sort()).toEqual(ids);
        expect(lastPage.nextCursor).toBeNull();
    });
});

describe('during Profile Setup', () => {
    test('gyms can be searched', async () => {
        const text = `elan ${UNIQUE_WORD}`;
        expect(await listIds(await registerAccount(), 'search', 'searchGyms', { text })).toEqual([
            accounts.elan.id,
        ]);
    });

    test('people cannot be searched', async () => {
        const account = await registerAccount();
        await expect(account.call('search', 'searchProfiles', { text: 'zoe' })).rejects.toThrow(
            'Finish signing up first.',
        );
    });
});

describe('suggestions', () => {
    test("the caller's gym comes first, then its members", async () => {
        expect((await listSuggestions(viewer)).slice(0, 2)).toEqual([
            accounts.elan.id,
            accounts.gymMate.id,
        ]);
    });

    test.each([
        ['followed', followMember],
        ['blocked', blockMember],
    ])('a %s account is left out', async (_title, relateMembers) => {
        const member = await createMember({ homeGymId: accounts.lodz.id });
        await relateMembers(member, accounts.lodz);
        expect(await listSuggestions(member)).not.toContain(accounts.lodz.id);
    });
});
