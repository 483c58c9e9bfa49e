/** The loading state of a Gym Page. */
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../theme.js';
import PostGridSkeleton from '../post/PostGridSkeleton.js';
import Skeleton from '../Skeleton.js';
import { GYM_AVATAR_SIZE } from './GymSummary.js';

export default function GymSkeleton() {
    return (
        <>
            <View style={styles.header}>
                <View style={styles.identity}>
                    <Skeleton style={styles.avatar} />
                    <Skeleton style={styles.name} />
                </View>
                <Skeleton style={styles.button} />
                <Skeleton style={styles.card} />
            </View>
            <PostGridSkeleton />
        </>
    );
}

const styles = StyleSheet.create({
    header: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
    identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    avatar: {
        width: GYM_AVATAR_SIZE,
        height: GYM_AVATAR_SIZE,
        borderRadius: GYM_AVATAR_SIZE * radii.avatarRatio,
    },
    name: { width: '50%', height: 22 },
    button: { height: sizes.touchTarget, borderRadius: radii.button },
    card: { height: 140, borderRadius: radii.card },
});
