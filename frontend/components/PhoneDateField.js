/** DateField on a phone: Android's date dialog, or iOS's wheels under the field. */
import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme.js';
import AppText from './AppText.js';
import Button from './Button.js';
import FieldFrame from './FieldFrame.js';
import Touchable from './Touchable.js';

const DATE_FORMAT = 'YYYY-MM-DD';
// Android's picker stops at 1970 when it has a maximum and no minimum.
const EARLIEST_DATE = '1900-01-01';

export default function PhoneDateField({
    label,
    value,
    onChange,
    error,
    hint,
    minimumDate = EARLIEST_DATE,
    maximumDate,
    initialDate = maximumDate,
    style,
}) {
    const [isOpen, setIsOpen] = useState(false);
    const isInline = Platform.OS === 'ios';
    // dayjs parses a date-only string in local time, which is the zone that the picker shows.
    const pickerDate = dayjs(value || initialDate)
        .hour(12)
        .toDate();

    function togglePicker() {
        Keyboard.dismiss();
        setIsOpen(!isOpen);
    }

    function selectDate(date, { staysOpen }) {
        setIsOpen(staysOpen);
        onChange(dayjs(date).format(DATE_FORMAT));
    }

    const text = value ? dayjs(value).format('D MMMM YYYY') : 'Choose a date';
    return (
        <View style={style}>
            <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen}>
                <Touchable
                    isWide
                    label={label}
                    aria-valuetext={text}
                    aria-expanded={isOpen}
                    style={styles.button}
                    onPress={togglePicker}
                >
                    <AppText color={value ? colors.text : colors.secondaryText} style={styles.text}>
                        {text}
                    </AppText>
                    <Calendar size={20} color={colors.secondaryText} />
                </Touchable>
            </FieldFrame>
            {isOpen && (
                <DateTimePicker
                    mode="date"
                    display={isInline ? 'spinner' : 'default'}
                    themeVariant="light"
                    value={pickerDate}
                    minimumDate={dayjs(minimumDate).toDate()}
                    maximumDate={maximumDate ? dayjs(maximumDate).endOf('day').toDate() : undefined}
                    style={styles.picker}
                    onValueChange={(_event, date) => selectDate(date, { staysOpen: isInline })}
                    onDismiss={() => setIsOpen(false)}
                />
            )}
            {isOpen && isInline && (
                <Button
                    label="Done"
                    variant="tinted"
                    onPress={() => selectDate(pickerDate, { staysOpen: false })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14 },
    text: { flex: 1, fontSize: 16 },
    picker: { alignSelf: 'center' },
});
