/** Draws and announces the message that showToast requests. App mounts it once, above sheets. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, useToastStore } from '../helper/showToast.js';
import { colors, motion, radii, shadows, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';

const BASE_DURATION_MS = 3000;
const DURATION_PER_CHARACTER_MS = 40;

export default function ToastHost() {
    const toast = useToastStore((state) => state.toast);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (!toast) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(
            hideToast,
            BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS,
        );
        return () => clearTimeout(timer);
    }, [toast]);

    // At the top, neither the keyboard nor a sheet's actions can cover it.
    return (
        <View style={[styles.host, { top: insets.top + sizes.header + spacing.md }]}>
            {toast && (
                <Animated.View
                    role="status"
                    entering={FadeIn.duration(motion.fadeMs)}
                    style={styles.toast}
                >
                    <AppText variant="bodyMedium" color={colors.onDark} style={styles.message}>
                        {toast.message}
                    </AppText>
                </Animated.View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    host: {
        position: 'absolute',
        right: spacing.gutter,
        left: spacing.gutter,
        alignItems: 'center',
        pointerEvents: 'none',
    },
    toast: {
        paddingHorizontal: 18,
        paddingVertical: 12,
        borderRadius: radii.card,
        backgroundColor: colors.dark,
        boxShadow: shadows.floating,
    },
    message: { textAlign: 'center' },
});
