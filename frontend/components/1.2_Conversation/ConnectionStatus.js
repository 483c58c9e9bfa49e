/** A pill over the messages while the listener reconnects or loads older ones. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { colors, radii, shadows, spacing } from '../../theme.js';
import AppText from '../AppText.js';

/** A listener that is starting reports its cache for a moment, which is no disconnection. */
const SHOW_DELAY_MS = 800;

function getStatusText({ isPaused, isLoadingMore }) {
    if (isPaused) return 'Reconnecting';
    return isLoadingMore ? 'Loading older messages' : null;
}

export default function ConnectionStatus({ list }) {
    const statusText = getStatusText(list);
    const [isDelayOver] = useDebounce(statusText !== null, SHOW_DELAY_MS);
    if (!statusText || !isDelayOver) return null;

    return (
        <View style={styles.pill}>
            <ActivityIndicator aria-hidden color={colors.action} />
            <AppText variant="labelStrong" role="status" aria-live="polite">
                {statusText}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        position: 'absolute',
        top: spacing.md,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.sm,
        paddingHorizontal: 14,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
        pointerEvents: 'none',
    },
});
