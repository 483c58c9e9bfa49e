/** Joins the pages of privacy.exportData into `{ [section]: records }`. */

/** @param onProgress Receives the number of records so far. */
export default async function collectExport(fetchPage, onProgress) {
    const sections = {};
    let recordCount = 0;
    let cursor = null;
    do {
        const page = await fetchPage(cursor);
        for (const { section, records } of page.items) {
            sections[section] = (sections[section] ?? []).concat(records);
            recordCount += records.length;
        }
        onProgress?.(recordCount);
        cursor = page.nextCursor;
    } while (cursor);
    return sections;
}
