import fc from 'fast-check';
import { getDistance } from 'geolib';
import movePosition from '../../dev/seed/movePosition.js';
import { DISTANCE_BANDS, getBand, getBandLabel } from '../../functions/domain/distanceBands.js';
import {
    getCell,
    getCellDistanceKm,
    getParentCell,
    snapPosition,
} from '../../functions/domain/grid.js';
import listCellFilters from '../../functions/domain/listCellFilters.js';
import { NEARBY_RADII_KM } from '../../functions/domain/locationSchemas.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 40 };
const MICRODEGREES = 1e6;

const generateDegrees = (min, max) =>
    fc
        .noBias(
            fc.integer({
                min: Math.round(min * MICRODEGREES),
                max: Math.round(max * MICRODEGREES),
            }),
        )
        .map((value) => value / MICRODEGREES);
const generatePosition = (latRange, lngRange) =>
    fc.record({ lat: generateDegrees(...latRange), lng: generateDegrees(...lngRange) });
const anyPosition = generatePosition([-85, 85], [-180, 180]);
const anyBearing = generateDegrees(0, 360);

function assertProperty(...propertyArguments) {
    fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

function countMatchingFilters(filters, cell) {
    const fields = { cell, parentCell: getParentCell(cell) };
    return filters.filter(({ field, values }) => values.includes(fields[field])).length;
}

test.each([
    [0.999, '<1 km'],
    [1, '1–5 km'],
    [4.999, '1–5 km'],
    [5, '5–10 km'],
    [10, '10+ km'],
])('%d km is in the band %s', (distanceKm, expected) => {
    expect(getBandLabel(getBand(distanceKm))).toBe(expected);
});

test('snapping moves a position by at most 720 m', () => {
    assertProperty(anyPosition, (position) => {
        expect(getDistance(position, snapPosition(position))).toBeLessThanOrEqual(720);
    });
});

test('a snapped position stays in its cell', () => {
    assertProperty(anyPosition, (position) => {
        expect(getCell(snapPosition(position))).toBe(getCell(position));
    });
});

test('longitudes 180 and -180 are in one cell', () => {
    expect(getCell({ lat: 10, lng: 180 })).toBe(getCell({ lat: 10, lng: -180 }));
});

test('positions 950 m apart are always in the nearest band', () => {
    assertProperty(anyPosition, anyBearing, (position, bearing) => {
        const otherCell = getCell(movePosition(position, 950, bearing));
        expect(getBand(getCellDistanceKm(getCell(position), otherCell))).toBe('under1');
    });
});

test.each([
    ['anywhere', anyPosition],
    ['beside the 180th meridian', generatePosition([-70, 70], [179.98, 180])],
    ['at 70° north', generatePosition([69.9, 70.1], [-180, 180])],
    ['at the pole', generatePosition([89.7, 90], [-180, 180])],
])('exactly one filter matches each cell within the radius, %s', (_, anyOrigin) => {
    const anyRadius = fc.constantFrom(...NEARBY_RADII_KM);
    const anyPercentage = fc.integer({ min: 0, max: 100 });
    assertProperty(
        anyOrigin,
        anyRadius,
        anyPercentage,
        anyBearing,
        (origin, radiusKm, percentage, bearing) => {
            const originCell = getCell(origin);
            const cell = getCell(
                movePosition(origin, (radiusKm * 1000 * percentage) / 100, bearing),
            );
            fc.pre(getCellDistanceKm(originCell, cell) < radiusKm);

            expect(countMatchingFilters(listCellFilters(originCell, radiusKm), cell)).toBe(1);
        },
    );
});

describe('the filters of a 50 km radius', () => {
    const originCell = getCell({ lat: 53.8, lng: -1.55 });
    const filters = listCellFilters(originCell, 50);

    test("hold at most Firestore's 30 values each", () => {
        expect(Math.max(...filters.map(({ values }) => values.length))).toBeLessThanOrEqual(30);
    });

    test('list cells outward by band', () => {
        const bands = filters
            .filter(({ field }) => field === 'cell')
            .flatMap(({ values }) =>
                values.map((cell) => getBand(getCellDistanceKm(originCell, cell))),
            );
        const bandSequence = bands.filter((band, index) => band !== bands[index - 1]);

        expect(bandSequence).toEqual(DISTANCE_BANDS.map(({ id }) => id));
    });
});
