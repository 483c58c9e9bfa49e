/** The fields of EntrySheet: metric, value, unit and date. */
import { Controller, useFormState } from 'react-hook-form';
import { EARLIEST_ENTRY_DATE } from '../../../backend/health/entrySchemas.js';
import { formatValue, METRIC_OPTIONS } from '../../helper/health/metricDisplay.js';
import ChipRow from '../ChipRow.js';
import DateField from '../DateField.js';
import FormError from '../FormError.js';
import EntryValueFields from './EntryValueFields.js';

function describeReplacedValue({ metric, reading, isSameEntry }, units) {
    if (reading?.source === 'manual' && !isSameEntry) {
        return `Replaces your entry of ${formatValue(metric, reading.value, units)} for this day.`;
    }
    if (reading && reading.syncedValue !== null) {
        return `Shown instead of the synced ${formatValue(metric, reading.syncedValue, units)} for this day.`;
    }
    return undefined;
}

export default function EntryFields({ form, units, today }) {
    const { errors } = useFormState({ control: form.control });
    return (
        <>
            {!form.isEditing && (
                <ChipRow
                    isWrapped
                    label="Metric"
                    options={METRIC_OPTIONS}
                    value={form.metric}
                    onChange={form.selectMetric}
                />
            )}
            <EntryValueFields form={form} units={units} />
            <Controller
                control={form.control}
                name="date"
                render={({ field, fieldState }) => (
                    <DateField
                        label="Date"
                        value={field.value}
                        error={fieldState.error?.message}
                        hint={describeReplacedValue(form, units)}
                        minimumDate={EARLIEST_ENTRY_DATE}
                        maximumDate={today}
                        onChange={field.onChange}
                    />
                )}
            />
            <FormError message={errors.root?.message} />
        </>
    );
}
