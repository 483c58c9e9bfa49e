/** A usePagedList result in a tall Sheet, with its loading, offline, error and empty states. */
import PagedListFooter from './PagedListFooter.js';
import QueryState from './QueryState.js';
import SheetList from './SheetList.js';

export default function PagedSheetList({ list, emptyState, ...listProps }) {
    return (
        <SheetList
            data={list.items}
            keyExtractor={(item) => item.id}
            ListEmptyComponent={<QueryState query={list}>{emptyState}</QueryState>}
            ListFooterComponent={<PagedListFooter list={list} />}
            onEndReached={list.loadMore}
            {...listProps}
        />
    );
}
