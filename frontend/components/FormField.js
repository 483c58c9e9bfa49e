/** A TextField bound to the react-hook-form field `name`. */
import { useController } from 'react-hook-form';
import TextField from './TextField.js';

export default function FormField({ control, name, ...fieldProps }) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <TextField
            ref={ref}
            value={value ?? ''}
            error={error?.message}
            onChangeText={onChange}
            onBlur={onBlur}
            {...fieldProps}
        />
    );
}
