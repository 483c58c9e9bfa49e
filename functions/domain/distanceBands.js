/** The distance bands. A band is all that one member learns about another's position. */
export const DISTANCE_BANDS = [
    { id: 'under1', label: '<1 km', belowKm: 1 },
    { id: '1to5', label: '1–5 km', belowKm: 5 },
    { id: '5to10', label: '5–10 km', belowKm: 10 },
    { id: 'over10', label: '10+ km', belowKm: Infinity },
];

export function getBand(distanceKm) {
    return DISTANCE_BANDS.find(({ belowKm }) => distanceKm < belowKm).id;
}

export function getBandLabel(band) {
    return DISTANCE_BANDS.find(({ id }) => id === band).label;
}

/** Returns a sort key that puts nearer bands first. */
export function getBandIndex({ band }) {
    return DISTANCE_BANDS.findIndex(({ id }) => id === band);
}
