import countDocumentReads from '../bench/harness/countDocumentReads.js';
import { adminDb } from '../support/admin.js';
import { createUniqueName } from '../support/members.js';

const collection = adminDb.collection(createUniqueName('counted'));

beforeAll(() => Promise.all(['a', 'b', 'c'].map((id) => collection.doc(id).set({ id }))));

test.each([
    ['a query', 3, () => collection.get()],
    ['a query with no results', 1, () => collection.where('id', '==', 'z').get()],
    [
        'a found and a missing document',
        2,
        () => adminDb.getAll(collection.doc('a'), collection.doc('z')),
    ],
    ['a count', 1, () => collection.count().get()],
    [
        'a query in a transaction',
        3,
        () => adminDb.runTransaction((transaction) => transaction.get(collection)),
    ],
])('%s is billed as %i reads', async (description, expected, task) => {
    expect(await countDocumentReads(task)).toBe(expected);
});
