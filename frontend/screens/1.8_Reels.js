/** A full-screen vertical pager of reels. Only the visible one plays; its neighbours preload. */
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import getReelsQuery from '../../backend/video/getReelsQuery.js';
import ReelPage from '../components/1.8_Reels/ReelPage.js';
import ReelsHeader from '../components/1.8_Reels/ReelsHeader.js';
import ViewerScreen from '../components/media/ViewerScreen.js';
import ViewerState from '../components/media/ViewerState.js';
import PagedListFooter from '../components/PagedListFooter.js';
import CommentsSheet from '../components/post/CommentsSheet.js';
import useLayoutSize from '../hooks/useLayoutSize.js';
import usePagedList from '../hooks/usePagedList.js';
import { spacing } from '../theme.js';

export default function Reels({ route }) {
    const list = usePagedList(getReelsQuery(route.params.postId));
    const listRef = useRef(null);
    const isFocused = useIsFocused();
    const [size, handleLayout] = useLayoutSize();
    const [scrolledIndex, setScrolledIndex] = useState(0);
    const [commentsReelId, setCommentsReelId] = useState(null);
    // A page's own bottom padding already clears this much of the system bar.
    const marginBottom = Math.max(useSafeAreaInsets().bottom - spacing.xl, 0);

    const reels = list.items;
    const activeIndex = Math.min(scrolledIndex, reels.length - 1);
    const height = size?.height;

    function renderReel({ item, index }) {
        return (
            <ReelPage
                reel={item}
                size={size}
                isActive={isFocused && index === activeIndex}
                isPreloaded={isFocused && Math.abs(index - activeIndex) <= 1}
                onOpenComments={setCommentsReelId}
            />
        );
    }

    function trackScroll({ nativeEvent }) {
        setScrolledIndex(Math.round(nativeEvent.contentOffset.y / height));
    }

    return (
        <ViewerScreen>
            <ReelsHeader
                index={activeIndex}
                count={reels.length}
                onSelectIndex={(index) => listRef.current.scrollToIndex({ index })}
            />
            <View style={[styles.pager, { marginBottom }]} onLayout={handleLayout}>
                {reels.length === 0 && (
                    <ViewerState query={list} emptyMessage="This reel is unavailable." />
                )}
                {reels.length > 0 && size && (
                    <FlatList
                        ref={listRef}
                        data={reels}
                        keyExtractor={(reel) => reel.id}
                        renderItem={renderReel}
                        getItemLayout={(_, index) => ({
                            index,
                            length: height,
                            offset: index * height,
                        })}
                        pagingEnabled
                        initialNumToRender={2}
                        windowSize={5}
                        showsVerticalScrollIndicator={false}
                        onScroll={trackScroll}
                        onEndReached={list.loadMore}
                        onEndReachedThreshold={3}
                    />
                )}
                {list.error && (
                    <View style={styles.error}>
                        <PagedListFooter list={list} />
                    </View>
                )}
            </View>
            <CommentsSheet
                post={reels.find((reel) => reel.id === commentsReelId)}
                onClose={() => setCommentsReelId(null)}
            />
        </ViewerScreen>
    );
}

const styles = StyleSheet.create({
    pager: { flex: 1 },
    error: { position: 'absolute', top: 56, left: 0, right: 0 },
});
