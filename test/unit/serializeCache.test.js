import serializeCache, { MAX_CACHE_LENGTH } from '../../backend/cache/serializeCache.js';

const HALF_OF_CAP = 'x'.repeat(MAX_CACHE_LENGTH / 2);
const ENVELOPE = { buster: '1', timestamp: 1000 };

function serializeQueries(...queries) {
    return JSON.parse(serializeCache({ ...ENVELOPE, clientState: { queries } })).clientState
        .queries;
}

test('the buster and timestamp are stored', () => {
    const persistedClient = { ...ENVELOPE, clientState: { mutations: [], queries: [] } };
    expect(JSON.parse(serializeCache(persistedClient))).toEqual(persistedClient);
});

test('only the first page of a list is stored', () => {
    const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
    const [query] = serializeQueries({ state: { data } });
    expect(query.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('past the cap, the older query is dropped', () => {
    const queries = serializeQueries(
        { queryKey: ['older'], state: { data: HALF_OF_CAP, dataUpdatedAt: 1 } },
        { queryKey: ['newer'], state: { data: HALF_OF_CAP, dataUpdatedAt: 2 } },
    );
    expect(queries).toMatchObject([{ queryKey: ['newer'] }]);
});

test('past the cap, a pinned query is kept before a newer one', () => {
    const queries = serializeQueries(
        {
            queryKey: ['pinned'],
            meta: { isPinned: true },
            state: { data: HALF_OF_CAP, dataUpdatedAt: 1 },
        },
        { queryKey: ['newer'], state: { data: HALF_OF_CAP, dataUpdatedAt: 2 } },
    );
    expect(queries).toMatchObject([{ queryKey: ['pinned'] }]);
});
