import findMissingIndexes from '../checks/findMissingIndexes.js';

const toFields = (orders) =>
    Object.entries(orders).map(([fieldPath, order]) => ({ fieldPath, order }));

function buildIndex(orders) {
    return { collectionGroup: 'posts', queryScope: 'COLLECTION', fields: toFields(orders) };
}

function buildReport(orders) {
    const name = 'projects/demo/databases/(default)/collectionGroups/posts/indexes/_';
    const fields = toFields({ ...orders, __name__: 'ASCENDING' });
    return { index: { name, queryScope: 'COLLECTION', fields } };
}

test.each([
    ['a filter with a descending sort', { authorId: 'ASCENDING', publishedAt: 'DESCENDING' }],
    ['a filter with an ascending range', { authorId: 'ASCENDING', expiresAt: 'ASCENDING' }],
])('%s needs an index', (description, orders) => {
    expect(findMissingIndexes([buildReport(orders)], [])).toEqual([buildIndex(orders)]);
});

test('equality filters alone need no index', () => {
    const report = buildReport({ authorId: 'ASCENDING', state: 'ASCENDING' });
    expect(findMissingIndexes([report], [])).toEqual([]);
});

test('a declared index matches with its equality fields in any order', () => {
    const report = buildReport({ authorId: 'ASCENDING', state: 'ASCENDING', score: 'DESCENDING' });
    const index = buildIndex({ state: 'ASCENDING', authorId: 'ASCENDING', score: 'DESCENDING' });
    expect(findMissingIndexes([report], [index])).toEqual([]);
});

test('a declared index with the opposite sort direction does not match', () => {
    const report = buildReport({ authorId: 'ASCENDING', score: 'DESCENDING' });
    const index = buildIndex({ authorId: 'ASCENDING', score: 'ASCENDING' });
    expect(findMissingIndexes([report], [index])).toHaveLength(1);
});
