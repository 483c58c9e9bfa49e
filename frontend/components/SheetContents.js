/** The dialog inside a Sheet: grabber, title, Close button, body and footer. */
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import useDialogFocus from '../hooks/useDialogFocus.js';
import useOpenSheets from '../hooks/useOpenSheets.js';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import CloseIcon from './CloseIcon.js';
import IconButton from './IconButton.js';

export default function SheetContents({ sheetId, propsStore, isTall, onClose }) {
    const { title, footer, children } = useStore(propsStore).props;
    const isOpen = useOpenSheets(({ sheetIds }) => sheetIds.includes(sheetId));
    const dialogRef = useDialogFocus(isOpen);
    const insets = useSafeAreaInsets();
    const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
    const paddingBottom = isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.lg);
    return (
        <View
            ref={dialogRef}
            role="dialog"
            tabIndex={-1}
            aria-hidden={!isOpen}
            aria-modal
            aria-label={title}
            style={[styles.dialog, isTall && styles.fill, { paddingBottom }]}
            onAccessibilityEscape={onClose}
        >
            <View style={styles.grabber} />
            <View style={styles.header}>
                <AppText variant="heading" role="heading" numberOfLines={2} style={styles.title}>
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
            {/* Blocks a second press while the sheet animates out. */}
            {!isOpen && <View collapsable={false} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    dialog: { outlineStyle: 'solid', outlineWidth: 0 },
    fill: { flex: 1 },
    title: { flex: 1, minWidth: 0 },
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
