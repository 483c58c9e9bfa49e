/** The dialog inside a Sheet: grabber, title, Close button, body and footer. */
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import CloseIcon from './CloseIcon.js';
import IconButton from './IconButton.js';

export default function SheetContents({ title, isTall, footer, onClose, children }) {
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.lg);
    return (
        <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[isTall && styles.fill, { paddingBottom }]}
            onAccessibilityEscape={onClose}
        >
            <View style={styles.grabber} />
            <View style={styles.header}>
                <AppText variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
                    {title}
                </AppText>
                <IconButton
                    icon={CloseIcon}
                    label="Close"
                    color={colors.secondaryText}
                    onPress={onClose}
                />
            </View>
            <View style={[styles.body, isTall && styles.tallBody]}>{children}</View>
            {footer && <View style={[styles.footer, isTall && styles.pinnedFooter]}>{footer}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    grabber: {
        width: 36,
        height: 4,
        alignSelf: 'center',
        marginTop: spacing.sm,
        borderRadius: radii.pill,
        backgroundColor: colors.outline,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: spacing.gutter,
        paddingRight: spacing.xs,
        paddingBottom: spacing.xs,
    },
    body: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
    tallBody: { flex: 1, gap: spacing.sm },
    footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
    pinnedFooter: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
