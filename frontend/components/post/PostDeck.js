/** A paged list of overlapping post cards. Focusing one scrolls it up and opens its comments. */
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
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

    const focusedPost = list.items.find((post) => post.id === focusedPostId);
    const initialIndex = list.items.findIndex((post) => post.id === initialPostId);

    const focusPost = useCallback((post) => {
        listRef.current.scrollToItem({ item: post, animated: true });
        setFocusedPostId(post.id);
    }, []);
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
                ListFooterComponentStyle={{ paddingTop: sizes.postOverlap }}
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
