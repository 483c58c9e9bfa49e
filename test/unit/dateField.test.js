import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import DateField from '../../frontend/components/DateField.js';

function openPicker(value) {
    const onChange = jest.fn();
    render(
        <DateField label="Birth date" value={value} maximumDate="2026-01-01" onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('button', { name: 'Birth date' }));
    return { onChange, picker: screen.UNSAFE_getByType(DateTimePicker).props };
}

test('the picker opens on the local calendar date of the value', () => {
    expect(openPicker('2000-05-10').picker.value.toDateString()).toBe('Wed May 10 2000');
});

test.each(['00:00', '23:59'])('a date picked at %s local time stays on its day', (time) => {
    const { onChange, picker } = openPicker('');
    act(() => picker.onValueChange({}, new Date(`2000-05-10T${time}`)));
    expect(onChange).toHaveBeenCalledWith('2000-05-10');
});

test('opening the picker leaves an empty field empty', () => {
    expect(openPicker('').onChange).not.toHaveBeenCalled();
});
