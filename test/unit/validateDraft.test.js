import { acceptsItems, DRAFT_TYPES } from '../../backend/drafts/draftTypes.js';
import validateDraft from '../../backend/drafts/validateDraft.js';
import formatTimeBetween from '../../frontend/helper/formatTimeBetween.js';

const TODAY = '2026-06-15';
const TRANSFORMATION = {
    type: 'transformation',
    caption: '',
    items: [
        { kind: 'image', slot: 'before' },
        { kind: 'image', slot: 'after' },
    ],
    beforeDate: '2026-06-14',
    afterDate: TODAY,
};
const LONG_HIGHLIGHT = { kind: 'video', slot: 'highlight', trim: { startSec: 0, endSec: 75 } };

test('a transformation from yesterday to today is valid', () => {
    expect(validateDraft(TRANSFORMATION, TODAY)).toEqual({});
});

test.each([
    ['no before date', { beforeDate: '' }, 'beforeDate', 'Choose a date'],
    ['a date that does not exist', { beforeDate: '2026-02-30' }, 'beforeDate', 'Choose a date'],
    ['a two-digit year', { beforeDate: '0026-01-01' }, 'beforeDate', 'Check the year'],
    ['equal dates', { beforeDate: TODAY }, 'afterDate', 'later than the before date'],
    ['reversed dates', { afterDate: '2026-01-01' }, 'afterDate', 'later than the before date'],
    ['tomorrow as its after date', { afterDate: '2026-06-16' }, 'afterDate', 'future'],
    ['one photo', { items: TRANSFORMATION.items.slice(1) }, 'photos', 'a before and an after'],
    [
        'a 75 s highlight',
        { items: [...TRANSFORMATION.items, LONG_HIGHLIGHT] },
        'trim',
        '60 seconds',
    ],
    ['a 2,201-character caption', { caption: 'a'.repeat(2201) }, 'caption', '2,200'],
])('a transformation with %s has one error', (_, changes, field, message) => {
    expect(validateDraft({ ...TRANSFORMATION, ...changes }, TODAY)).toEqual({
        [field]: expect.stringContaining(message),
    });
});

test.each([
    ['2026-03-28', '2026-03-29', '1 day'],
    ['2026-03-20', '2026-04-02', '13 days'],
    ['2026-01-05', '2026-03-30', '12 weeks'],
    ['2025-08-31', '2026-02-28', '6 months'],
    ['2025-03-01', '2026-03-01', '1 year'],
    ['2023-01-10', '2025-02-10', '2 years 1 month'],
])('the time between %s and %s is %s', (beforeDate, afterDate, expected) => {
    expect(formatTimeBetween(beforeDate, afterDate)).toBe(expected);
});

test.each([
    [['image'], ['photo', 'story', 'transformation']],
    [
        ['image', 'image'],
        ['photo', 'transformation'],
    ],
    [['image', 'image', 'image'], ['photo']],
    [['video'], ['reel', 'story', 'transformation']],
])('picking %j offers %j', (kinds, expectedTypes) => {
    const items = kinds.map((kind) => ({ kind }));
    expect(Object.keys(DRAFT_TYPES).filter((type) => acceptsItems(type, items))).toEqual(
        expectedTypes,
    );
});
