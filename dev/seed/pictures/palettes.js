/** The colors of the seed's pictures: a lit wall, its shadow, and an accent for the equipment. */
export const IRON = '#12161B';
export const GRAPHITE = '#2A313A';
export const STEEL = '#DDE6EE';

export const PALETTES = {
    ocean: { light: '#4489BE', dark: '#0C2740', accent: '#F2574D' },
    coral: { light: '#F0836C', dark: '#55192A', accent: '#FFD0A6' },
    violet: { light: '#9D8CF0', dark: '#261D4D', accent: '#7DF0CF' },
    jade: { light: '#5EBD9D', dark: '#0F352E', accent: '#F2574D' },
    amber: { light: '#F0B450', dark: '#4A300D', accent: '#E8483F' },
    slate: { light: '#8493A5', dark: '#191F28', accent: '#FFC53D' },
    rose: { light: '#EE8DB6', dark: '#481739', accent: '#FFE48A' },
    lagoon: { light: '#4FC3D4', dark: '#0A3345', accent: '#FF9A4D' },
};
