/** Plans the `in` queries that cover a circle, ordered outward by distance band. */
import { groupBy, partition } from 'es-toolkit/array';
import { DISTANCE_BANDS, getBand } from './distanceBands.js';
import { getCellDistanceKm, listChildCells, listParentCellsAround } from './grid.js';
import { MAX_IN_FILTER_VALUES } from './records.js';

const OUTER_BAND = DISTANCE_BANDS.at(-1).id;

/** Distributes `values` round-robin, so that the order within a band is not a distance order. */
function toFilters(field, values) {
    const filterCount = Math.ceil(values.length / MAX_IN_FILTER_VALUES);
    return Array.from({ length: filterCount }, (_, filterIndex) => ({
        field,
        values: values.filter((value, index) => index % filterCount === filterIndex),
    }));
}

function listCellsInRadius(parentCell, originCell, radiusKm) {
    return listChildCells(parentCell).flatMap((cell) => {
        const distanceKm = getCellDistanceKm(originCell, cell);
        return distanceKm < radiusKm ? { cell, band: getBand(distanceKm) } : [];
    });
}

/**
 * Returns disjoint filters `{ field: 'cell' | 'parentCell', values }`. A parent cell can extend
 * past the radius, so callers keep only results with `getCellDistanceKm(...) < radiusKm`.
 */
export default function listCellFilters(originCell, radiusKm) {
    const parents = listParentCellsAround(originCell, radiusKm)
        .map((id) => ({ id, cells: listCellsInRadius(id, originCell, radiusKm) }))
        .filter(({ cells }) => cells.length > 0);
    const [outerParents, innerParents] = partition(parents, ({ cells }) =>
        cells.every(({ band }) => band === OUTER_BAND),
    );
    const innerCells = innerParents.flatMap(({ cells }) => cells);
    const cellsByBand = groupBy(innerCells, ({ band }) => band);
    const cellFilters = DISTANCE_BANDS.flatMap(({ id }) => {
        const cells = (cellsByBand[id] ?? []).map(({ cell }) => cell);
        return toFilters('cell', cells);
    });
    const outerParentIds = outerParents.map(({ id }) => id);
    return [...cellFilters, ...toFilters('parentCell', outerParentIds)];
}
