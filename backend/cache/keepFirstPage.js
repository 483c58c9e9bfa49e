/** Reduces a paged query's data to its first page. Other data is returned unchanged. */
export default function keepFirstPage(data) {
    if (!data?.pages) return data;
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}
