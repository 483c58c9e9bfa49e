/** How genders and intents are worded. */
export const GENDER_OPTIONS = [
    { value: 'woman', label: 'Woman', pluralLabel: 'Women' },
    { value: 'man', label: 'Man', pluralLabel: 'Men' },
    { value: 'nonBinary', label: 'Non-binary', pluralLabel: 'Non-binary people' },
];

export const INTENT_OPTIONS = [
    { value: 'partner', label: 'Training partner', cardLabel: 'Training partner' },
    { value: 'romance', label: 'Romance', cardLabel: 'Romance' },
    { value: 'both', label: 'Both', cardLabel: 'Training or romance' },
];

/** Returns undefined for a previewed card whose intent is not chosen yet. */
export function getIntentLabel(intent) {
    return INTENT_OPTIONS.find((option) => option.value === intent)?.cardLabel;
}
