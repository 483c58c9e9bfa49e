/** Text in one of the theme's `textStyles`. `color` overrides the variant's color. */
import { StyleSheet, Text } from 'react-native';
import { MAX_FONT_SCALE, textStyles } from '../theme.js';

export default function AppText({ variant = 'body', color, style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[styles.text, textStyles[variant], color && { color }, style]}
            {...textProps}
        />
    );
}

const styles = StyleSheet.create({
    // Keeps a right-to-left name beside its avatar instead of at the far edge of the row.
    text: { textAlign: 'left' },
});
