/** A usePagedList result in a tall Sheet, with its loading, offline, error and empty states. */
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import PagedListFooter from './PagedListFooter.js';
import QueryState from './QueryState.js';

export default function PagedSheetList({ list, emptyState, ...listProps }) {
    return (
        <BottomSheetFlatList
            data={list.items}
            keyExtractor={(item) => item.id}
            ListEmptyComponent={<QueryState query={list}>{emptyState}</QueryState>}
            ListFooterComponent={<PagedListFooter list={list} />}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            onEndReached={list.loadMore}
            {...listProps}
        />
    );
}
