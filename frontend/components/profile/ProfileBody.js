/** A profile: who it is, then `children` (details and buttons), then the tabs and grid of posts. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import PostGrid from '../post/PostGrid.js';
import { TILE_MARGIN } from '../post/PostGridTile.js';
import SegmentedControl from '../SegmentedControl.js';
import ProfileEmptyState from './ProfileEmptyState.js';
import ProfileSummary from './ProfileSummary.js';
import { PROFILE_TABS } from './profileTabs.js';

/** @param posts The result of useProfilePosts. */
export default function ProfileBody({ profile, posts, children }) {
    const navigation = useNavigation();
    const { type, setType, isLocked, list } = posts;

    function openPost(post) {
        navigation.dispatch(
            StackActions.push('MemberPosts', { userId: profile.id, type, postId: post.id }),
        );
    }

    return (
        <PostGrid
            list={list}
            header={
                <View style={styles.header}>
                    <ProfileSummary profile={profile} isLocked={isLocked} />
                    {children}
                    {!isLocked && (
                        <SegmentedControl
                            label="Post type"
                            options={PROFILE_TABS}
                            value={type}
                            onChange={setType}
                        />
                    )}
                </View>
            }
            emptyState={<ProfileEmptyState profile={profile} type={type} isLocked={isLocked} />}
            onOpenPost={openPost}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: 14, paddingBottom: 14, paddingHorizontal: spacing.gutter - TILE_MARGIN },
});
