/** The scrolling body of a health screen: loads `dateRange`, then renders `Contents` with `health`. */
import { ScrollView, StyleSheet } from 'react-native';
import useHealth from '../../hooks/health/useHealth.js';
import useBottomInset from '../../hooks/useBottomInset.js';
import { radii, spacing } from '../../theme.js';
import ErrorState from '../ErrorState.js';
import Skeleton from '../Skeleton.js';
import HealthBoundary from './HealthBoundary.js';
import UnreadableMonthBanner from './UnreadableMonthBanner.js';

const SKELETON_HEIGHTS = [48, 150, 220];

export default function HealthPane({ dateRange, Contents, ...contentsProps }) {
    const { data: health, isPending, isError, refetch } = useHealth(dateRange);
    const paddingBottom = useBottomInset();
    if (isError) {
        return <ErrorState message="Your health data could not be opened." onRetry={refetch} />;
    }
    return (
        <HealthBoundary>
            <ScrollView
                showsVerticalScrollIndicator={false}
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                {isPending &&
                    SKELETON_HEIGHTS.map((height) => (
                        <Skeleton key={height} style={[styles.skeleton, { height }]} />
                    ))}
                {health?.unreadableMonths.map((month) => (
                    <UnreadableMonthBanner key={month} month={month} />
                ))}
                {health && <Contents health={health} dateRange={dateRange} {...contentsProps} />}
            </ScrollView>
        </HealthBoundary>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
    skeleton: { borderRadius: radii.card },
});
