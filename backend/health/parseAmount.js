/** Parses a typed non-negative amount in any common notation. Returns null if it is ambiguous. */
// The last alternative is Indian grouping, as in 1,20,000.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([\s,.'’]\d{3})+|[1-9],\d{2},\d{3})$/;
// Three digits after the separator could be either a fraction or a thousands group.
const DECIMAL_NUMBER = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
// Number pads type the digits of the phone's region: Arabic, Persian, Devanagari, Bengali or Burmese.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];
const ARABIC_SEPARATORS = /[\u066B\u066C]/g;

function toAsciiDigit(character) {
    const offsets = ZERO_CODE_POINTS.map((zero) => character.codePointAt(0) - zero);
    return offsets.find((offset) => offset >= 0 && offset <= 9) ?? character;
}

function normalizeDigits(text) {
    const characters = [...text.normalize('NFKC').replace(ARABIC_SEPARATORS, ',').trim()];
    return characters.map(toAsciiDigit).join('');
}

export default function parseAmount(text, { allowsFraction = false } = {}) {
    const normalized = normalizeDigits(text);
    if (allowsFraction) {
        return DECIMAL_NUMBER.test(normalized) ? Number(normalized.replace(',', '.')) : null;
    }
    return WHOLE_NUMBER.test(normalized) ? Number(normalized.replace(/\D/g, '')) : null;
}
