/** One category's paged mosaic. A tile opens the deck at its post. */
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { chunk } from 'es-toolkit/array';
import Discover from 'iconsax-react-nativejs/dist/esm/Discover';
import { useMemo, useRef } from 'react';
import getExplorePostsQuery from '../../../backend/explore/getExplorePostsQuery.js';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import usePagedList from '../../hooks/usePagedList.js';
import useTabReselect from '../../hooks/useTabReselect.js';
import EmptyState from '../EmptyState.js';
import PagedList from '../PagedList.js';
import PostGridTile, { TILE_MARGIN } from '../post/PostGridTile.js';
import MosaicRow, { getRowLayout, TILES_PER_ROW } from './MosaicRow.js';
import MosaicSkeleton from './MosaicSkeleton.js';

export default function Mosaic({ category }) {
    const navigation = useNavigation();
    const listRef = useRef(null);
    const list = usePagedList(getExplorePostsQuery(category));
    const rows = useMemo(() => chunk(list.items, TILES_PER_ROW), [list.items]);
    useScrollToTop(listRef);
    useTabReselect(list.refresh);

    function renderTile(post) {
        const openDeck = () => navigation.navigate('ExplorePosts', { category, postId: post.id });
        return <PostGridTile post={post} onPress={openDeck} />;
    }

    return (
        <PagedList
            ref={listRef}
            list={list}
            data={rows}
            gutter={TILE_MARGIN}
            keyExtractor={([firstPost]) => firstPost.id}
            getItemType={(_, index) => getRowLayout(index)}
            renderItem={({ item: posts, index }) => (
                <MosaicRow layout={getRowLayout(index)} tiles={posts.map(renderTile)} />
            )}
            skeleton={<MosaicSkeleton />}
            emptyState={
                <EmptyState
                    icon={Discover}
                    title={`Nothing in ${CATEGORY_LABELS[category]} yet`}
                    message="Choose this category when you post, and be the first."
                    actionLabel="Create a post"
                    onAction={() => navigation.navigate('Create')}
                />
            }
        />
    );
}
