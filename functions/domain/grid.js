/**
 * The grid that positions are snapped to. A cell is about 1 km square and a parent cell holds
 * 8 x 8 cells. Both have ids of the form 'row:column'. Rows have fewer columns towards the poles,
 * so a cell keeps its size at every latitude.
 */
import { uniq } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getDistance } from 'geolib';

const CELL_DEGREES = 0.009;
const ROW_COUNT = 20_000;
const CELLS_PER_PARENT_SIDE = 8;
const PARENT_DEGREES = CELL_DEGREES * CELLS_PER_PARENT_SIDE;
const KM_PER_DEGREE = 111.3;
/** Just above the distance between the centres of two cells that share a corner. */
const MAX_ADJACENT_DISTANCE_KM = 1.5;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const formatCell = (row, column) => `${row}:${column}`;
const parseCell = (cell) => cell.split(':').map(Number);
const toParentIndex = (index) => Math.floor(index / CELLS_PER_PARENT_SIDE);

function countParentColumns(parentRow) {
    const lat = (parentRow + 0.5) * PARENT_DEGREES - 90;
    return Math.round((360 * Math.cos(toRadians(lat))) / PARENT_DEGREES);
}

function countColumns(row) {
    return countParentColumns(toParentIndex(row)) * CELLS_PER_PARENT_SIDE;
}

function getRow(lat) {
    return Math.max(0, Math.min(ROW_COUNT - 1, Math.floor((lat + 90) / CELL_DEGREES)));
}

export function getCell({ lat, lng }) {
    const row = getRow(lat);
    const columnCount = countColumns(row);
    return formatCell(row, Math.floor(((lng + 180) / 360) * columnCount) % columnCount);
}

export function getCellCenter(cell) {
    const [row, column] = parseCell(cell);
    return {
        lat: (row + 0.5) * CELL_DEGREES - 90,
        lng: ((column + 0.5) * 360) / countColumns(row) - 180,
    };
}

export function snapPosition(position) {
    return getCellCenter(getCell(position));
}

export function getParentCell(cell) {
    return formatCell(...parseCell(cell).map(toParentIndex));
}

export function listChildCells(parentCell) {
    const [rows, columns] = parseCell(parentCell).map((index) =>
        range(index * CELLS_PER_PARENT_SIDE, (index + 1) * CELLS_PER_PARENT_SIDE),
    );
    return rows.flatMap((row) => columns.map((column) => formatCell(row, column)));
}

/**
 * Returns the distance between two cells' centres. It is 0 for adjacent cells, so two members on
 * either side of a cell edge are always within each other's radius.
 */
export function getCellDistanceKm(cellA, cellB) {
    const distanceKm = getDistance(getCellCenter(cellA), getCellCenter(cellB)) / 1000;
    return distanceKm < MAX_ADJACENT_DISTANCE_KM ? 0 : distanceKm;
}

/** Lists the parent cells that overlap the bounding box of a circle around `originCell`. */
export function listParentCellsAround(originCell, radiusKm) {
    const { lat, lng } = getCellCenter(originCell);
    const latSpan = (radiusKm + MAX_ADJACENT_DISTANCE_KM) / KM_PER_DEGREE;
    const maxLat = Math.min(90, Math.abs(lat) + latSpan);
    const lngSpan = Math.min(180, latSpan / Math.cos(toRadians(maxLat)));
    const [firstRow, lastRow] = [lat - latSpan, lat + latSpan].map(getRow).map(toParentIndex);

    return range(firstRow, lastRow + 1).flatMap((row) => {
        const columnCount = countParentColumns(row);
        const [firstColumn, lastColumn] = [lng - lngSpan, lng + lngSpan].map((edgeLng) =>
            Math.floor(((edgeLng + 180) / 360) * columnCount),
        );
        // The modulo wraps columns across the 180th meridian.
        const columns = range(firstColumn, lastColumn + 1).map(
            (column) => (column + columnCount) % columnCount,
        );
        return uniq(columns).map((column) => formatCell(row, column));
    });
}
