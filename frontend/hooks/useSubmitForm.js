/** A form validated by a zod schema. A failed `onSubmit` is shown inline and keeps the values. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import describeError from '../helper/describeError.js';

export default function useSubmitForm({ schema, defaultValues, onSubmit }) {
    const form = useForm({ resolver: zodResolver(schema), defaultValues });
    const { errors, isSubmitting } = form.formState;

    async function submitValues(values) {
        try {
            await onSubmit(values);
        } catch (error) {
            const hasField = Boolean(error.field) && form.getValues(error.field) !== undefined;
            const message = describeError(error);
            form.setError(hasField ? error.field : 'root', { message }, { shouldFocus: true });
        }
    }

    // The keyboard's return key can fire while the submit button is disabled.
    async function submit() {
        if (!isSubmitting) await form.handleSubmit(submitValues)();
    }

    return { ...form, submit, isSubmitting, formError: errors.root?.message };
}
