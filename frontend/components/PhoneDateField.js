/** DateField on a phone: Android's date dialog, or iOS's wheels under the field. */
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { toLocalDate } from '../../functions/domain/time.js';
import Button from './Button.js';
import FieldButton from './FieldButton.js';
import FieldFrame from './FieldFrame.js';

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

    style,
}) {
    const [isOpen, setIsOpen] = useState(false);
    const selectDate = (date) => onChange(toLocalDate(date.getTime()));
    // dayjs parses a date-only string in local time, which is the zone that the picker shows.
    const pickerProps = {
        mode: 'date',
        value: dayjs(value || maximumDate)
            .hour(12)
            .toDate(),
        minimumDate: dayjs(minimumDate).toDate(),
        maximumDate: dayjs(maximumDate).endOf('day').toDate(),
        onValueChange: (_event, date) => selectDate(date),
    };

    function togglePicker() {
        Keyboard.dismiss();
        // As a component, Android's dialog would jump back to `value` on every render.
        if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
        else setIsOpen(!isOpen);
    }

    function confirmDate() {
        setIsOpen(false);
        selectDate(pickerProps.value);
    }

    const text = value ? dayjs(value).format('D MMMM YYYY') : 'Choose a date';
    return (
        <View style={style}>
            <FieldFrame label={label} error={error} hint={hint} isFocused={isOpen}>
                <FieldButton
                    icon={Calendar}
                    label={label}
                    text={text}
                    hasValue={Boolean(value)}
                    aria-valuetext={text}
                    aria-expanded={isOpen}
                    onPress={togglePicker}
                />
            </FieldFrame>
            {isOpen && (
                <>
                    <DateTimePicker
                        {...pickerProps}
                        display="spinner"
                        themeVariant="light"
                        style={styles.picker}
                    />
                    <Button label="Done" variant="tinted" onPress={confirmDate} />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    picker: { alignSelf: 'center' },
});
