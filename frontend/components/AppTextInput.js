/** An unframed text input in the app's font. Inside a Sheet it keeps the sheet above the keyboard. */
import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { MAX_FONT_SCALE, colors, fonts } from '../theme.js';

export default function AppTextInput({ style, ...inputProps }) {
    const isInSheet = useBottomSheetInternal(true) !== null;
    // BottomSheetTextInput throws on blur in a browser, which has no keyboard to avoid.
    const Input = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;
    return (
        <Input
            placeholderTextColor={colors.secondaryText}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            cursorColor={colors.action}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minWidth: 0,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
