/** The message field. It grows with its text, and takes focus when a reply starts. */
import { useEffect, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors, sizes, spacing } from '../../theme.js';
import AppTextInput from '../AppTextInput.js';

const IS_BROWSER = Platform.OS === 'web';

export default function ComposerInput({ replyToId, onSend, ...inputProps }) {
    const inputRef = useRef(null);

    useEffect(() => {
        if (replyToId) inputRef.current.focus();
    }, [replyToId]);

    /** In a browser Enter sends and Shift+Enter adds a line. On a phone Return adds a line. */
    function sendOnEnter(event) {
        const { key, shiftKey, isComposing } = event.nativeEvent;
        if (key !== 'Enter' || shiftKey || isComposing) return;
        event.preventDefault();
        onSend();
    }

    return (
        <AppTextInput
            ref={inputRef}
            multiline
            aria-label="Message"
            style={[styles.input, IS_BROWSER && styles.browserInput]}
            onKeyPress={IS_BROWSER ? sendOnEnter : undefined}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        flex: 1,
        minHeight: sizes.touchTarget,
        maxHeight: 124,
        paddingTop: 12,
        paddingBottom: 12,
        paddingHorizontal: spacing.lg,
        borderRadius: sizes.touchTarget / 2,
        backgroundColor: colors.surface,
    },
    browserInput: { fieldSizing: 'content' },
});
