/** Who is training at a gym now: the first few members, and a button that opens the rest. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import describeError from '../../helper/describeError.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Card from '../Card.js';
import RowSkeletons from '../RowSkeletons.js';
import TrainingNowRow from './TrainingNowRow.js';

const PREVIEW_ROW_COUNT = 3;

function describeEmptyList({ isPaused, error }, isCheckedIn) {
    if (isPaused) return "Connect to see who's training.";
    if (error) return describeError(error);
    return isCheckedIn ? 'No other check-ins to show.' : 'No check-ins to show right now.';
}

/** @param list The result of useTrainingNow. */
export default function TrainingNowCard({ gymId, list, isCheckedIn }) {
    const navigation = useNavigation();
    const { items } = list;
    const isLoading = list.isPending && !list.isPaused;

    return (
        <Card role="region" aria-label="Training now" style={styles.card}>
            <View style={styles.heading}>
                <View style={[styles.dot, items.length > 0 && styles.liveDot]} />
                <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
                    Training now
                </AppText>
                {list.error && (
                    <Button
                        label="Retry"
                        variant="plain"
                        size="small"
                        onPress={() => list.refetch()}
                    />
                )}
                {items.length > PREVIEW_ROW_COUNT && (
                    <Button
                        label={`See all ${list.totalCount}`}
                        variant="plain"
                        size="small"
                        onPress={() =>
                            navigation.dispatch(StackActions.push('TrainingNow', { gymId }))
                        }
                    />
                )}
            </View>
            {items.slice(0, PREVIEW_ROW_COUNT).map((member) => (
                <TrainingNowRow key={member.id} member={member} />
            ))}
            {isLoading && <RowSkeletons count={1} />}
            {!isLoading && items.length === 0 && (
                <AppText variant="secondary" style={styles.emptyMessage}>
                    {describeEmptyList(list, isCheckedIn)}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingRight: spacing.xs },
    heading: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginBottom: -6,
    },
    title: { flex: 1 },
    dot: { width: 9, height: 9, borderRadius: radii.pill, backgroundColor: colors.idleIcon },
    liveDot: { backgroundColor: colors.success },
    emptyMessage: { paddingBottom: spacing.sm },
});
