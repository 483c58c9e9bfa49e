import joinLabels from '../../frontend/helper/joinLabels.js';

test('a right-to-left name is isolated from the handle and time beside it', () => {
    expect(joinLabels('قوة', '@row_9', '2h')).toBe('\u200e\u2068قوة\u2069 · @row_9 · 2h');
});

test('a missing label leaves no separator', () => {
    expect(joinLabels('@row_9', null, '2h')).toBe('@row_9 · 2h');
});
