/** Joins labels with a middle dot. Right-to-left text is isolated so it cannot reorder the line. */
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\u200f\u202b\u202e\u2067\ufb1d-\ufdff\ufe70-\ufefc]/;

export function isolateText(text) {
    return RIGHT_TO_LEFT_PATTERN.test(text) ? `\u200e\u2068${text}\u2069` : text;
}

export default function joinLabels(...labels) {
    return labels.filter(Boolean).map(isolateText).join(' · ');
}
