import fc from 'fast-check';
import { buildSearchPrefixes, toSearchWords } from '../../functions/domain/searchTerms.js';

const PROPERTY_OPTIONS = { seed: 1 };

function isMatch(name, searchText) {
    const prefixes = buildSearchPrefixes(name);
    return toSearchWords(searchText).every((word) => Object.hasOwn(prefixes, word));
}

test.each([
    ['elan', 'Élan Gym'],
    ['ÉLAN', 'Elan Gym'],
    ['lodz', 'Łódź Barbell'],
    ['barb', 'Łódź Barbell'],
    ['  bar   lo ', 'Łódź Barbell'],
    ['strasse', 'Straße 9'],
    ['oconnor', 'Maeve O’Connor'],
    ['istanbul', 'İstanbul Güç'],
    ['@ana.li', 'ana.lifts'],
    ['قو', 'قوة'],
])('"%s" matches "%s"', (searchText, name) => {
    expect(isMatch(name, searchText)).toBe(true);
});

test.each([
    ['bell', 'Łódź Barbell'],
    ['lodz gym', 'Łódź Barbell'],
])('"%s" does not match "%s"', (searchText, name) => {
    expect(isMatch(name, searchText)).toBe(false);
});

test('a name matches at every keystroke while it is typed', () => {
    const property = fc.property(
        fc.string({ unit: 'grapheme', maxLength: 12 }),
        fc.nat(12),
        (name, length) => {
            expect(isMatch(name, [...name].slice(0, length).join(''))).toBe(true);
        },
    );
    fc.assert(property, PROPERTY_OPTIONS);
});

test('composed and decomposed accents give the same words', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(toSearchWords(text.normalize('NFD'))).toEqual(toSearchWords(text.normalize('NFC')));
    });
    fc.assert(property, PROPERTY_OPTIONS);
});
