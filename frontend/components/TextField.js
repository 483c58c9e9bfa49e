/** A labelled text input with its error, and an optional counter, unit suffix or button. */
import Eye from 'iconsax-react-nativejs/dist/esm/Eye';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../theme.js';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import FieldFrame from './FieldFrame.js';
import GraphemeCounter from './GraphemeCounter.js';
import IconButton from './IconButton.js';

export default function TextField({
    label,
    value,
    error,
    hint,
    suffix,
    right,
    maxGraphemes,
    secureTextEntry = false,
    multiline = false,
    style,
    onFocus,
    onBlur,
    ...inputProps
}) {
    const [isFocused, setIsFocused] = useState(false);
    const [isRevealed, setIsRevealed] = useState(false);
    return (
        <FieldFrame
            label={label}
            counter={maxGraphemes && <GraphemeCounter text={value ?? ''} max={maxGraphemes} />}
            error={error}
            hint={hint}
            isFocused={isFocused}
            style={style}
        >
            <AppTextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                accessibilityHint={error || hint}
                value={value}
                multiline={multiline}
                secureTextEntry={secureTextEntry && !isRevealed}
                {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
                style={[styles.input, multiline && styles.multiline]}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                {...inputProps}
            />
            {Boolean(suffix) && (
                <AppText variant="secondary" style={styles.suffix}>
                    {suffix}
                </AppText>
            )}
            {secureTextEntry && (
                <IconButton
                    icon={isRevealed ? EyeSlash : Eye}
                    iconSize={20}
                    label={isRevealed ? 'Hide characters' : 'Show characters'}
                    color={colors.secondaryText}
                    onPress={() => setIsRevealed(!isRevealed)}
                />
            )}
            {right}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: 14, paddingVertical: 12 },
    multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
    suffix: { paddingRight: 14 },
});
