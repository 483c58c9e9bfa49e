/** A single choice of chips, bound to the form field `name`. */
import { useController } from 'react-hook-form';
import ChipRow from '../ChipRow.js';
import FieldGroup from './FieldGroup.js';

export default function ChoiceField({ control, name, label, hint, options }) {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name });

    return (
        <FieldGroup label={label} hint={hint} error={error?.message}>
            <ChipRow isWrapped label={label} options={options} value={value} onChange={onChange} />
        </FieldGroup>
    );
}
