/**
 * Returns `reuseRows(rows)`, which keeps the identity of each unchanged row and of an unchanged
 * array. FlashList renders every new row object, and at its end it scrolls on every new array.
 */
import { isEqual } from 'es-toolkit';
import { shallow } from 'zustand/shallow';

export default function createRowCache() {
    let cachedRows = [];
    return function reuseRows(rows) {
        const cachedRowsById = new Map(cachedRows.map((row) => [row.id, row]));
        const reusedRows = rows.map((row) => {
            const cachedRow = cachedRowsById.get(row.id);
            return isEqual(cachedRow, row) ? cachedRow : row;
        });
        if (!shallow(cachedRows, reusedRows)) cachedRows = reusedRows;
        return cachedRows;
    };
}
