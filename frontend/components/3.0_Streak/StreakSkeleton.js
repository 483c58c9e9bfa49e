/** The loading state of the Streak screen. */
import { StyleSheet } from 'react-native';
import useRingSize from '../../hooks/useRingSize.js';
import { radii, spacing } from '../../theme.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';

export default function StreakSkeleton() {
    const size = useRingSize();
    return (
        <SkeletonGroup style={styles.skeleton}>
            <Skeleton style={[styles.ring, { width: size, height: size }]} />
            <Skeleton style={styles.card} />
            <Skeleton style={styles.card} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.md, padding: spacing.gutter },
    ring: { alignSelf: 'center', marginBottom: 12, borderRadius: radii.pill },
    card: { height: 78, borderRadius: radii.card },
});
