import { doc, setDoc } from 'firebase/firestore';
import { FORMAT_VERSION } from '../../functions/domain/records.js';
import { DAY_MS } from '../../functions/domain/time.js';
import { assertFails, assertSucceeds, getDb, seedDocuments, seedMember } from '../support/rules.js';

const RECEIPT_PATH = 'writeReceipts/receipt1';
const RECEIPT = { v: FORMAT_VERSION, userId: 'ana', sequence: 5, expiresAt: new Date() };

const writeReceipt = (overrides, callerId = 'ana') =>
    setDoc(doc(getDb(callerId), RECEIPT_PATH), { ...RECEIPT, sequence: 6, ...overrides });

beforeEach(() => Promise.all([seedMember('ana'), seedDocuments({ [RECEIPT_PATH]: RECEIPT })]));

test('the owner raises the sequence', () => assertSucceeds(writeReceipt()));

test('a throttled owner raises the sequence', async () => {
    await seedMember('ana', { user: { throttledUntil: new Date(Date.now() + DAY_MS) } });
    await assertSucceeds(writeReceipt());
});

test.each([
    ['the same sequence', { sequence: 5 }],
    ['a lower sequence', { sequence: 4 }],
    ['an extra key', { text: 'Strong' }],
    ['an expiry over a year away', { expiresAt: new Date(Date.now() + 366 * DAY_MS) }],
])('%s is denied', (_description, overrides) => assertFails(writeReceipt(overrides)));

test('another member cannot take the receipt over', async () => {
    await seedMember('ben');
    await assertFails(writeReceipt({ userId: 'ben' }, 'ben'));
});
