/** A titled screen that scrolls a column of rows or cards. */
import { ScrollView, StyleSheet } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset.js';
import { spacing } from '../../theme.js';
import Screen from '../Screen.js';
import ScreenHeader from '../ScreenHeader.js';

export default function SettingsPage({ title, children }) {
    const paddingBottom = useBottomInset();
    return (
        <Screen>
            <ScreenHeader title={title} />
            {/* Focusable, so that a keyboard can scroll a page that has no controls. */}
            <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom }]}>
                {children}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
