/** The filters that a recipe can name, in the Editor's order. */
export const FILTER_IDS = [
    'original',
    'pump',
    'iron',
    'sunrise',
    'ice',
    'chalk',
    'gold',
    'neon',
    'dusk',
    'grit',
    'spotlight',
    'noir',
    'classic',
];
