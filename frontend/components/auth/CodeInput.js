/** The form field `code`, a cell per digit. It accepts typing, autofill and a pasted message. */
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { CODE_LENGTH } from '../../../functions/domain/authSchemas.js';
import parseCodeText from '../../helper/parseCodeText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import AppTextInput from '../AppTextInput.js';
import FieldError from '../FieldError.js';

export default function CodeInput({ control, onComplete }) {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'code' });

    function changeText(text) {
        const code = parseCodeText(text, value);
        onChange(code);
        if (code.length === CODE_LENGTH && code !== value) onComplete();
    }

    const renderCell = ({ index, symbol, isFocused }) => (
        <View
            key={index}
            aria-hidden
            style={[styles.cell, error && styles.invalid, isFocused && styles.focused]}
        >
            <AppText variant="stat">{symbol}</AppText>
        </View>
    );
    return (
        <View style={styles.field}>
            <CodeField
                ref={ref}
                autoFocus
                aria-label="Code"
                aria-invalid={Boolean(error)}
                value={value}
                cellCount={CODE_LENGTH}
                inputMode="numeric"
                // The library's limit would cut a pasted "123 456" before its digits are read.
                maxLength={undefined}
                // Android offers Paste only while there is a caret.
                caretHidden={value !== ''}
                InputComponent={AppTextInput}
                rootStyle={styles.field}
                textInputStyle={[StyleSheet.absoluteFill, styles.hiddenInput]}
                renderCell={renderCell}
                onChangeText={changeText}
            />
            {error && <FieldError message={error.message} />}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    hiddenInput: { color: colors.transparent },
    cell: {
        flex: 1,
        minHeight: 58,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderColor: colors.surface,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.action },
    invalid: { borderColor: colors.danger },
});
