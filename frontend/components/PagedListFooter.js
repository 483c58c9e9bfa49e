/** The end of a paged list: a spinner while the next page loads, or Retry after a failure. */
import { ActivityIndicator, StyleSheet } from 'react-native';
import describeError from '../helper/describeError.js';
import { colors, spacing } from '../theme.js';
import Banner from './Banner.js';

export default function PagedListFooter({ list }) {
    if (list.items.length === 0) return null;
    if (list.isLoadingMore) {
        return (
            <ActivityIndicator
                aria-label="Loading more"
                color={colors.action}
                style={styles.footer}
            />
        );
    }
    if (!list.error) return null;
    return (
        <Banner
            variant="danger"
            message={describeError(list.error)}
            actionLabel="Retry"
            onAction={() => list.refetch()}
            style={styles.footer}
        />
    );
}

const styles = StyleSheet.create({ footer: { margin: spacing.gutter } });
