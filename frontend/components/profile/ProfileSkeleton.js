/** The loading state of a profile. */
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme.js';
import PostGridSkeleton from '../post/PostGridSkeleton.js';
import Skeleton from '../Skeleton.js';
import { PROFILE_AVATAR_SIZE } from './ProfileSummary.js';

export default function ProfileSkeleton() {
    return (
        <>
            <View style={styles.header}>
                <Skeleton style={styles.avatar} />
                <Skeleton style={styles.name} />
                <Skeleton style={styles.control} />
                <Skeleton style={styles.control} />
            </View>
            <PostGridSkeleton />
        </>
    );
}

const styles = StyleSheet.create({
    header: { alignItems: 'center', gap: 14, paddingBottom: 14, paddingHorizontal: spacing.gutter },
    avatar: {
        width: PROFILE_AVATAR_SIZE,
        height: PROFILE_AVATAR_SIZE,
        borderRadius: PROFILE_AVATAR_SIZE * radii.avatarRatio,
    },
    name: { width: '40%', height: 18 },
    control: { width: '100%', height: sizes.touchTarget, borderRadius: radii.button },
});
