/** Prefix search that ignores case and accents. */
export const MAX_SEARCH_LENGTH = 100;
export const MAX_INDEXED_WORDS = 16;
const MAX_PREFIX_LENGTH = 24;

/** Letters that Unicode normalization does not decompose. */
const BASE_LETTERS = {
    ł: 'l',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    ħ: 'h',
    ı: 'i',
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    þ: 'th',
    ς: 'σ',
};

export function toSearchWords(text) {
    const unaccented = text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}'’]/gu, '');
    const folded = Array.from(unaccented, (letter) => BASE_LETTERS[letter] ?? letter).join('');
    const words = folded.match(/[\p{L}\p{N}]+/gu) ?? [];
    return words.map((word) => [...word].slice(0, MAX_PREFIX_LENGTH).join(''));
}

function listPrefixes(word) {
    const letters = [...word];
    return letters.map((_, index) => letters.slice(0, index + 1).join(''));
}

/**
 * Returns the map to store for searching any word of `texts`. It is a map, not an array, because
 * a query takes one `array-contains` filter but any number of equality filters, one per word.
 */
export function buildSearchPrefixes(...texts) {
    const words = texts.flatMap(toSearchWords).slice(0, MAX_INDEXED_WORDS);
    return Object.fromEntries(words.flatMap(listPrefixes).map((prefix) => [prefix, true]));
}
