/** DateField in a browser: the browser's own date input. */
import { useState } from 'react';
import { colors, fonts } from '../theme.js';
import FieldFrame from './FieldFrame.js';

export default function BrowserDateField({
    label,
    value,
    onChange,
    error,
    hint,
    minimumDate,
    maximumDate,
    style,
}) {
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame label={label} error={error} hint={hint} isFocused={isFocused} style={style}>
            <input
                type="date"
                aria-label={label}
                aria-invalid={Boolean(error)}
                value={value}
                min={minimumDate}
                max={maximumDate}
                style={{ ...inputStyle, color: value ? colors.text : colors.secondaryText }}
                onChange={(event) => onChange(event.target.value)}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
            />
        </FieldFrame>
    );
}

const inputStyle = {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: '0 14px',
    border: 'none',
    outline: 'none',
    background: 'none',
    fontFamily: fonts.regular,
    fontSize: 16,
};
