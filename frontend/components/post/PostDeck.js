/** A paged list of overlapping post cards. Focusing one scrolls it up and opens its comments. */
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { CommentsSheet } from '../../deferred/sheets.js';
import { sizes } from '../../theme.js';
import PagedList from '../PagedList.js';
import DeckCell from './DeckCell.js';
import PostCard from './PostCard.js';
import PostSkeleton from './PostSkeleton.js';

const VIEWABILITY = { itemVisiblePercentThreshold: 60, minimumViewTime: 100 };

/**
 * @param list The result of usePagedList. `emptyState` shows when it has no posts.
 * @param scrollToTopKey Each new truthy value scrolls the list to its header.
 */
export default function PostDeck({
    list,
    header,
    emptyState,
    initialPostId,
    initialFocusedPostId = null,
    scrollToTopKey,
}) {
    const listRef = useRef(null);

    const isScreenFocused = useIsFocused();
    const [visiblePostId, setVisiblePostId] = useState(null);
    const [focusedPostId, setFocusedPostId] = useState(initialFocusedPostId);
    useScrollToTop(listRef);
    useEffect(() => {
        if (scrollToTopKey) listRef.current.scrollToOffset({ offset: 0, animated: false });
    }, [scrollToTopKey]);

    const focusedIndex = list.items.findIndex((post) => post.id === focusedPostId);
    const focusedPost = list.items[focusedIndex];
    // A refresh can drop the focused post, and its return on a later page must not focus it again.
    if (focusedPostId && !focusedPost && list.items.length > 0) setFocusedPostId(null);
    const initialIndex = list.items.findIndex((post) => post.id === initialPostId);

    // The footer's padding lets the last card reach the top. scrollToIndex would not count it.
    const { height: windowHeight } = useWindowDimensions();
    const footerStyle = {
        paddingTop: sizes.postOverlap,
        paddingBottom: focusedPost ? windowHeight : 0,
    };
    useEffect(() => {
        const layout = listRef.current.getLayout(focusedIndex);
        if (!layout) return;
        listRef.current.scrollToOffset({
            offset: layout.y,
            skipFirstItemOffset: false,
            animated: true,
        });
    }, [focusedIndex]);

    const focusPost = useCallback((post) => setFocusedPostId(post.id), []);
    const trackVisiblePost = useCallback(({ viewableItems }) => {
        setVisiblePostId(viewableItems[0]?.item?.id ?? null);
    }, []);

    function renderPost({ item: post }) {
        return (
            <PostCard
                post={post}
                isActive={isScreenFocused && post.id === (focusedPost?.id ?? visiblePostId)}
                isDimmed={Boolean(focusedPost) && post !== focusedPost}
                isLast={post === list.items.at(-1)}
                onFocus={focusPost}
            />
        );
    }

    return (
        <>
            <PagedList
                ref={listRef}
                list={list}
                gutter={0}
                renderItem={renderPost}
                skeleton={<PostSkeleton />}
                emptyState={emptyState}
                initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
                maintainVisibleContentPosition={{ disabled: !initialPostId }}
                ListHeaderComponent={header}
                ListFooterComponentStyle={footerStyle}
                viewabilityConfig={VIEWABILITY}
                onViewableItemsChanged={trackVisiblePost}
                onEndReachedThreshold={2}
                CellRendererComponent={DeckCell}
            />
            {focusedPost && (
                <CommentsSheet post={focusedPost} onClose={() => setFocusedPostId(null)} />
            )}
        </>
    );
}
