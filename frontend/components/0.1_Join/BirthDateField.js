/** The form field `birthDate`. It starts empty and does not hint at the minimum age. */
import { useController } from 'react-hook-form';
import useToday from '../../hooks/useToday.js';
import DateField from '../DateField.js';

export default function BirthDateField({ control }) {
    const { field, fieldState } = useController({ control, name: 'birthDate' });
    return (
        <DateField
            label="Date of birth"
            hint="Only you can see it, and it can't be changed later."
            value={field.value}
            error={fieldState.error?.message}
            maximumDate={useToday()}
            onChange={field.onChange}
        />
    );
}
