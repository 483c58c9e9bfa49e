/** A paged three-column grid of posts. `list` is the result of usePagedList. */
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import PagedList from '../PagedList.js';
import PostGridSkeleton from './PostGridSkeleton.js';
import PostGridTile, { COLUMN_COUNT, TILE_MARGIN } from './PostGridTile.js';

export default function PostGrid({ list, header, emptyState, onOpenPost, ...listProps }) {
    const listRef = useRef(null);
    useScrollToTop(listRef);
    return (
        <PagedList
            ref={listRef}
            list={list}
            numColumns={COLUMN_COUNT}
            gutter={TILE_MARGIN}
            renderItem={({ item }) => <PostGridTile post={item} onPress={() => onOpenPost(item)} />}
            ListHeaderComponent={header}
            skeleton={<PostGridSkeleton />}
            emptyState={emptyState}
            {...listProps}
        />
    );
}
