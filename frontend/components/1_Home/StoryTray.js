/** The row of story rings at the top of Home. It refreshes whenever `isRefreshing` turns on. */
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import refreshStories from '../../../backend/stories/refreshStories.js';
import trayStoriesQuery from '../../../backend/stories/trayStoriesQuery.js';
import useSession from '../../hooks/useSession.js';
import useStoryGroups from '../../hooks/useStoryGroups.js';
import { spacing } from '../../theme.js';
import OwnTrayTile from './OwnTrayTile.js';
import TrayFooter from './TrayFooter.js';
import TrayTile from './TrayTile.js';

/** With fewer tiles than this the tray cannot scroll, so scrolling cannot ask for the next page. */
const MIN_SCROLLABLE_TILE_COUNT = 7;

export default function StoryTray({ isRefreshing }) {
    const navigation = useNavigation();
    const { userId } = useSession();
    const { list, groups } = useStoryGroups(trayStoriesQuery);

    useEffect(() => {
        if (isRefreshing) refreshStories();
    }, [isRefreshing]);

    const fillTray = useEffectEvent(() => {
        if (groups.length < MIN_SCROLLABLE_TILE_COUNT) list.loadMore();
    });
    useEffect(() => fillTray(), [list.items]);

    function renderTile({ item: group }) {
        const { author } = group;
        return (
            <TrayTile
                member={author}
                group={group}
                title={author.handle}
                label={`Story by ${author.handle}`}
                onPress={() => navigation.navigate('Story', { userId: author.id, from: 'tray' })}
            />
        );
    }

    return (
        <FlatList
            horizontal
            data={groups.filter((group) => group.author.id !== userId)}
            keyExtractor={(group) => group.author.id}
            renderItem={renderTile}
            ListHeaderComponent={OwnTrayTile}
            ListFooterComponent={<TrayFooter list={list} />}
            contentContainerStyle={styles.tiles}
            showsHorizontalScrollIndicator={false}
            onEndReached={list.loadMore}
            onEndReachedThreshold={0.5}
        />
    );
}

const styles = StyleSheet.create({
    tiles: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
