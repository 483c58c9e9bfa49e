import * as fc from 'fast-check';
import buildMessageRows, {
    formatMessageTime,
} from '../../frontend/helper/chat/buildMessageRows.js';
import { describeReceipt } from '../../frontend/helper/chat/conversationText.js';
import createRowCache from '../../frontend/helper/chat/createRowCache.js';
import { buildMessage } from '../../functions/domain/chat.js';
import { describeMessage, toMessagePreview } from '../../functions/domain/messageText.js';
import {
    buildWaveform,
    toWaveformLevel,
    WAVEFORM_BAR_COUNT,
} from '../../functions/domain/waveform.js';

const NOW = new Date(2026, 5, 10, 9, 0).getTime();
const GROUP = {
    kind: 'group',
    userId: 'sam',
    members: ['Ana', 'Ben', 'Cho'].map((name) => ({ id: name.toLowerCase(), name })),
    formerMembers: [{ id: 'dev', name: 'Dev' }],
};

describe('separators', () => {
    function listRowTypes(dates, options = {}) {
        const messages = dates.map((date, index) =>
            buildMessage({ id: `${index}`, senderId: 'ana', createdAt: date.getTime() }),
        );
        return buildMessageRows(messages, options).map(({ type }) => type);
    }

    test.each([
        [new Date(2026, 5, 10, 0, 5), 'Today 00:05'],
        [new Date(2026, 5, 9, 23, 55), 'Yesterday 23:55'],
        [new Date(2026, 5, 4, 7, 0), 'Thursday 07:00'],
        [new Date(2026, 5, 3, 7, 0), '3 Jun 07:00'],
        [new Date(2025, 11, 31, 7, 0), '31 Dec 2025 07:00'],
    ])('%s is labelled "%s"', (date, expected) => {
        expect(formatMessageTime(date.getTime(), NOW)).toBe(expected);
    });

    test('midnight separates messages that are minutes apart', () => {
        const dates = [
            new Date(2026, 5, 9, 23, 50),
            new Date(2026, 5, 9, 23, 58),
            new Date(2026, 5, 10, 0, 1),
        ];
        expect(listRowTypes(dates)).toEqual(['time', 'text', 'text', 'time', 'text']);
    });

    test('the first loaded message has none while older ones remain', () => {
        expect(listRowTypes([new Date(NOW)], { hasOlder: true, firstUnreadId: '0' })).toEqual([
            'text',
        ]);
    });
});

describe('the row cache', () => {
    const buildRows = (...bodies) => bodies.map((body, id) => ({ id, message: { body } }));

    test('replaces only the row that changed', () => {
        const reuseRows = createRowCache();
        const previousRows = reuseRows(buildRows('One', 'Two'));
        const rows = reuseRows(buildRows('One', 'Edited'));
        expect(rows.map((row, index) => row === previousRows[index])).toEqual([true, false]);
    });

    test('returns the same array when no row changed', () => {
        const reuseRows = createRowCache();
        const previousRows = reuseRows(buildRows('One'));
        expect(reuseRows(buildRows('One'))).toBe(previousRows);
    });
});

test.each([
    [[], 'Sent'],
    [['sam'], 'Sent'],
    [['hidden'], 'Sent'],
    [['ana', 'ben'], 'Seen by Ana and Ben'],
    [['ana', 'ben', 'cho'], 'Seen by Ana, Ben and more'],
])('a message read by %j has the receipt "%s"', (userIds, expected) => {
    const presences = userIds.map((userId) => ({ userId, readAt: NOW }));
    expect(describeReceipt({ createdAt: NOW }, presences, GROUP)).toBe(expected);
});

test.each([
    [
        { senderId: 'ana', event: 'added', subjectIds: ['ben', 'sam', 'hidden'] },
        'Ana added Ben, you and someone',
    ],
    [{ senderId: 'dev', event: 'left' }, 'Dev left the group'],
])('the notice %j reads "%s"', (fields, expected) => {
    expect(describeMessage({ kind: 'notice', ...fields }, GROUP)).toBe(expected);
});

test('a preview is cut between graphemes', () => {
    expect(toMessagePreview(buildMessage({ body: '🏋🏽‍♀️'.repeat(200) })).body).toBe(
        `${'🏋🏽‍♀️'.repeat(120)}…`,
    );
});

describe('waveforms', () => {
    test('any recording gives a fixed number of bars that keep its peak', () => {
        const property = fc.property(
            fc.array(fc.nat(100), { maxLength: 3000, size: 'max' }),
            (levels) => {
                const waveform = buildWaveform(levels);
                expect(waveform).toHaveLength(WAVEFORM_BAR_COUNT);
                expect(Math.max(...waveform)).toBe(Math.max(0, ...levels));
            },
        );
        fc.assert(property, { seed: 1, examples: [[[]], [[7]], [[1, 9, 3]]] });
    });

    test.each([
        [undefined, 0],
        [-160, 0],
        [0, 100],
        [3, 100],
    ])('metering of %s dB is level %i', (decibels, expected) => {
        expect(toWaveformLevel(decibels)).toBe(expected);
    });
});
