/** A screen with a header and a form that scrolls to keep the focused field above the keyboard. */
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import useBottomInset from '../hooks/useBottomInset.js';
import { spacing } from '../theme.js';
import Screen from './Screen.js';
import ScreenHeader from './ScreenHeader.js';

// Leaves room under the focused field for its error and the top of the next control.
const KEYBOARD_OFFSET = 88;

export default function FormScreen({ children, ...headerProps }) {
    const paddingBottom = useBottomInset();
    return (
        <Screen>
            <ScreenHeader {...headerProps} />
            <KeyboardAwareScrollView
                bottomOffset={KEYBOARD_OFFSET}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom }]}
            >
                {children}
            </KeyboardAwareScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingTop: spacing.sm, paddingHorizontal: spacing.gutter },
});
