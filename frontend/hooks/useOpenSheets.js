/** The ids of the open Sheets, bottom first. A sheet that is animating out is no longer listed. */
import { without } from 'es-toolkit';
import { create } from 'zustand';

const useOpenSheets = create(() => ({ sheetIds: [] }));

/** Lists `sheetId` until the returned function is called. */
export function registerSheet(sheetId) {
    useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
        useOpenSheets.setState(({ sheetIds }) => ({ sheetIds: without(sheetIds, sheetId) }));
}

export default useOpenSheets;
