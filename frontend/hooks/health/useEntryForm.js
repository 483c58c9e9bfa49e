/** The state and actions of the Add entry form, which starts on `initial` `{ metric, date, value }`. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { getReading } from '../../../backend/health/dailyValues.js';
import deleteEntry from '../../../backend/health/deleteEntry.js';
import {
    createEntryFormSchema,
    entryDateSchema,
    parseValueFields,
    toValueFields,
} from '../../../backend/health/entrySchemas.js';
import saveEntry from '../../../backend/health/saveEntry.js';
import saveUnit from '../../../backend/health/saveUnit.js';
import useHealth from './useHealth.js';
import useHealthAction from './useHealthAction.js';

export default function useEntryForm({ initial, units, onSaved, onDeleted }) {
    const isEditing = initial.value !== null;
    const { control, handleSubmit, getValues, reset, setError } = useForm({
        resolver: zodResolver(createEntryFormSchema(units)),
        defaultValues: {
            metric: initial.metric,
            date: initial.date,
            ...toValueFields(initial.metric, initial.value, units),
        },
    });
    const fields = useWatch({ control });
    const { metric } = fields;
    const date = entryDateSchema.safeParse(fields.date).data ?? initial.date;
    const { data: health } = useHealth({ startDate: date, endDate: date });

    const onError = (error) => setError('root', { message: error.message });
    const saving = useHealthAction(saveEntry, {
        onError,
        onSuccess: (_result, entry) => onSaved(entry),
    });
    const deleting = useHealthAction(deleteEntry, { onError, onSuccess: onDeleted });
    const savingUnit = useHealthAction(saveUnit, { onError });

    function selectUnit(unitId) {
        const { value } = parseValueFields(getValues(), units);
        // Text that is impossible in the old unit was probably meant for the new one, so it stays.
        const converted =
            value === undefined ? {} : toValueFields(metric, value, { ...units, [metric]: unitId });
        savingUnit.mutate(
            { metric, unitId },
            { onSuccess: () => reset({ ...getValues(), ...converted }) },
        );
    }

    const hasText = [fields.amount, fields.hours, fields.minutes].some(Boolean);
    const isEdited =
        fields.date !== initial.date || parseValueFields(fields, units).value !== initial.value;
    return {
        control,
        metric,
        isEditing,
        hasChanges: isEditing ? isEdited : hasText,
        isSameEntry: isEditing && date === initial.date,
        reading: health ? getReading(health.days, date, metric) : null,
        isBusy: saving.isPending || savingUnit.isPending,
        selectUnit,
        selectMetric: (nextMetric) =>
            reset({ ...getValues(), metric: nextMetric, exactValue: null }),
        save: handleSubmit((entry) =>
            saving.mutate({ ...entry, previousDate: isEditing ? initial.date : entry.date }),
        ),
        remove: () => deleting.mutate(initial),
    };
}
