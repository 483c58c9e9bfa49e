/** Centered over media that is not showing yet: `message`, or a spinner if there is none. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

/** Delayed, so that media which loads promptly shows no spinner. */
const SPINNER_ENTRY = FadeIn.delay(400);

export default function MediaStatus({ message, onRetry }) {
    return (
        <View style={[styles.overlay, onRetry && styles.raised]}>
            {message ? (
                <View role="status" style={styles.notice}>
                    <AppText variant="onPhoto" style={styles.message}>
                        {message}
                    </AppText>
                </View>
            ) : (
                <Animated.View entering={SPINNER_ENTRY}>
                    <ActivityIndicator aria-label="Loading" color={colors.onPhoto} />
                </Animated.View>
            )}
            {onRetry && <Button label="Retry" onPress={onRetry} />}
        </View>
    );
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
    // Retry must be above a story's tap zones, which stay usable around it.
    raised: { zIndex: 1, pointerEvents: 'box-none' },
    notice: {
        maxWidth: 220,
        margin: spacing.sm,
        padding: spacing.md,
        borderRadius: radii.bubble,
        backgroundColor: colors.darkPill,
    },
    message: { textAlign: 'center' },
});
