/** Yields a query's snapshots in non-empty pages, so that memory does not grow with its size. */
const DEFAULT_PAGE_SIZE = 500;

export default async function* readPages(query, pageSize = DEFAULT_PAGE_SIZE) {
    let { docs } = await query.limit(pageSize).get();
    while (docs.length > 0) {
        yield docs;
        if (docs.length < pageSize) return;
        ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
    }
}
