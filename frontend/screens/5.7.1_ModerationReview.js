/** One case or logged decision: the copied content, its reports, and what a moderator can do. */
import { useQuery } from '@tanstack/react-query';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import { StyleSheet, View } from 'react-native';
import { getReviewQuery } from '../../backend/moderation/moderationQueries.js';
import CaseActions from '../components/5.7.1_ModerationReview/CaseActions.js';
import ReviewContents from '../components/5.7.1_ModerationReview/ReviewContents.js';
import UndoButton from '../components/5.7.1_ModerationReview/UndoButton.js';
import EmptyState from '../components/EmptyState.js';
import QueryState from '../components/QueryState.js';
import RowSkeletons from '../components/RowSkeletons.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import { TARGET_LABELS } from '../helper/moderationText.js';
import useBottomInset from '../hooks/useBottomInset.js';
import { colors, spacing } from '../theme.js';

export default function ModerationReview({ navigation, route }) {
    const { kind, id } = route.params;
    const query = useQuery(getReviewQuery(kind, id));
    const review = query.data;
    const paddingBottom = useBottomInset();
    const returnToQueue = () => navigation.popTo('ModerationQueue', {}, { merge: true });

    if (!review) {
        return (
            <Screen>
                <ScreenHeader />
                <QueryState
                    query={query}
                    skeleton={<RowSkeletons count={3} style={styles.skeleton} />}
                >
                    <EmptyState
                        icon={ShieldTick}
                        message="These reports have already been handled."
                        actionLabel="Back to the queue"
                        onAction={returnToQueue}
                    />
                </QueryState>
            </Screen>
        );
    }

    return (
        <Screen>
            <ScreenHeader title={`Reported ${TARGET_LABELS[review.targetType].toLowerCase()}`} />
            <ReviewContents review={review} />
            <View style={[styles.footer, { paddingBottom }]}>
                {kind === 'case' ? (
                    <CaseActions
                        openCase={review}
                        onDecided={returnToQueue}
                        onRefused={query.refetch}
                    />
                ) : (
                    <UndoButton decision={review} onUndone={returnToQueue} />
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    skeleton: { paddingHorizontal: spacing.gutter },
    footer: {
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderTopColor: colors.hairline,
    },
});
