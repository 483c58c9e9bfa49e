/** A Gym Page's scrolling content: its header, then the grid or list of the selected section. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import OfflineBanner from '../OfflineBanner.js';
import PostGrid from '../post/PostGrid.js';
import { TILE_MARGIN } from '../post/PostGridTile.js';
import QueryState from '../QueryState.js';
import RowSkeletons from '../RowSkeletons.js';
import GymHeader from './GymHeader.js';
import GymMemberRow from './GymMemberRow.js';
import { GYM_SECTIONS } from './gymSections.js';
import GymSkeleton from './GymSkeleton.js';

/** @param page The result of useGymPage. */
export default function GymBody({ page, unavailableState }) {
    const navigation = useNavigation();
    const { gym, query, sectionName, list } = page;
    if (!gym) {
        return (
            <QueryState query={query} skeleton={<GymSkeleton />}>
                {unavailableState}
            </QueryState>
        );
    }

    function openPost(post) {
        navigation.dispatch(StackActions.push('GymPosts', { gymId: gym.id, postId: post.id }));
    }

    const memberListProps = {
        numColumns: 1,
        renderItem: ({ item }) => <GymMemberRow member={item} style={styles.inset} />,
        skeleton: <RowSkeletons count={3} style={styles.inset} />,
    };
    return (
        <>
            <OfflineBanner />
            <PostGrid
                list={list}
                header={<GymHeader page={page} />}
                emptyState={<EmptyState {...GYM_SECTIONS[sectionName].emptyState} />}
                getItemType={() => sectionName}
                onOpenPost={openPost}
                {...(sectionName !== 'posts' && memberListProps)}
            />
        </>
    );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: spacing.gutter - TILE_MARGIN } });
