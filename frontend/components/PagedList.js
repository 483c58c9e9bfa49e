/** A usePagedList result on a screen: pull to refresh, and loading, offline, error and empty states. */
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import useBottomInset from '../hooks/useBottomInset.js';
import useFocusedCallback from '../hooks/useFocusedCallback.js';
import { spacing } from '../theme.js';
import PagedListFooter from './PagedListFooter.js';
import QueryState from './QueryState.js';

/** With FlashList's default anchor, an item added at the top would appear off screen. */
const NO_SCROLL_ANCHOR = { disabled: true };

export default function PagedList({
    list,
    skeleton,
    emptyState,
    gutter = spacing.gutter,
    onEndReachedThreshold = 1,
    ...listProps
}) {
    const paddingBottom = useBottomInset();
    // FlashList reports the end once, so the report waits until the list can act on it.
    const canLoadMore = !list.isFetching && !list.isPaused && !list.error;
    const loadMore = useFocusedCallback(canLoadMore ? list.loadMore : undefined);
    // At the top, the next page loads only if the list does not fill the screen.
    const [isScrolled, setIsScrolled] = useState(false);
    return (
        <FlashList
            data={list.items}
            keyExtractor={(item) => item.id}
            ListEmptyComponent={
                <QueryState query={list} skeleton={skeleton}>
                    {emptyState}
                </QueryState>
            }
            ListFooterComponent={<PagedListFooter list={list} />}
            contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
            refreshing={list.isRefreshing}
            onRefresh={list.refresh}
            onEndReached={loadMore}
            onEndReachedThreshold={isScrolled ? onEndReachedThreshold : 0}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
            {...listProps}
        />
    );
}
