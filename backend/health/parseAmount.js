/** Parses a typed non-negative amount in any common notation. Returns null if it is ambiguous. */
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([\s,.'’]\d{3})+)$/;
// Three digits after the separator could be either a fraction or a thousands group.
const DECIMAL_NUMBER = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const ARABIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ARABIC_SEPARATORS = /[\u066B\u066C]/g;

function normalizeDigits(text) {
    return (
        text
            .normalize('NFKC')
            // Both Arabic digit blocks start at a multiple of 16.
            .replace(ARABIC_DIGITS, (digit) => digit.codePointAt(0) % 16)
            .replace(ARABIC_SEPARATORS, ',')
            .trim()
    );
}

export default function parseAmount(text, { allowsFraction = false } = {}) {
    const normalized = normalizeDigits(text);
    if (allowsFraction) {
        return DECIMAL_NUMBER.test(normalized) ? Number(normalized.replace(',', '.')) : null;
    }
    return WHOLE_NUMBER.test(normalized) ? Number(normalized.replace(/\D/g, '')) : null;
}
