/** Prefix search that ignores case and accents. */
const MAX_PREFIX_LENGTH = 24;
const MAX_INDEXED_WORDS = 16;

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

/** Returns the values to store for an `array-contains` query on any word of `texts`. */
export function buildSearchPrefixes(...texts) {
    const words = texts.flatMap(toSearchWords).slice(0, MAX_INDEXED_WORDS);
    return [...new Set(words.flatMap(listPrefixes))];
}
