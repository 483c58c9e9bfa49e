/** A push notification inside the app. A tap opens its subject; it dismisses itself after a while. */
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, motion, radii, shadows, sizes, spacing } from '../theme.js';
import AppText from './AppText.js';
import BrandMark from './BrandMark.js';
import CloseIcon from './CloseIcon.js';
import IconButton from './IconButton.js';
import Touchable from './Touchable.js';

const DURATION_MS = 4000;

export default function NotificationToast({ notification, onPress, onDismiss }) {
    const insets = useSafeAreaInsets();
    const { title, body } = notification;
    const announcement = `${title}. ${body}`;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(announcement);
        const timer = setTimeout(onDismiss, DURATION_MS);
        return () => clearTimeout(timer);
    }, [announcement, onDismiss]);

    return (
        <Animated.View
            entering={FadeIn.duration(motion.fadeMs)}
            style={[styles.toast, { top: insets.top + sizes.header + spacing.md }]}
        >
            <Touchable
                isWide
                label="Open notification"
                accessibilityHint={announcement}
                style={styles.link}
                onPress={onPress}
            >
                <BrandMark size={38} />
                <View style={styles.textColumn}>
                    <AppText variant="name" numberOfLines={1}>
                        {title}
                    </AppText>
                    <AppText variant="secondary" numberOfLines={2}>
                        {body}
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                icon={CloseIcon}
                iconSize={18}
                label="Hide notification"
                color={colors.secondaryText}
                onPress={onDismiss}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        right: spacing.sm,
        left: spacing.sm,
        flexDirection: 'row',
        alignItems: 'center',
        paddingRight: spacing.xs,
        borderRadius: radii.card,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
    link: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: 12 },
    textColumn: { flex: 1 },
});
