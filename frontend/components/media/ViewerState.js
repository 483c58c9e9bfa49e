/** What a ViewerScreen shows without media: loading, offline, an error, or `emptyMessage`. */
import GallerySlash from 'iconsax-react-nativejs/dist/esm/GallerySlash';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useGoBack from '../../hooks/useGoBack.js';
import { colors, radii, spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import QueryState from '../QueryState.js';

export default function ViewerState({ query, emptyMessage }) {
    const goBack = useGoBack();
    return (
        <View style={styles.state}>
            {query.isPending && !query.isPaused ? (
                <ActivityIndicator aria-label="Loading" color={colors.onDark} />
            ) : (
                <View style={styles.card}>
                    <QueryState query={query}>
                        <EmptyState
                            icon={GallerySlash}
                            message={emptyMessage}
                            actionLabel="Go back"
                            onAction={goBack}
                        />
                    </QueryState>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flex: 1, justifyContent: 'center', padding: spacing.xl },
    card: { borderRadius: radii.card, backgroundColor: colors.background },
});
