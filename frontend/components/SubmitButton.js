/** The main action of a useSubmitForm form, under the error of the form as a whole. */
import { useIsMutating } from '@tanstack/react-query';
import Button from './Button.js';
import FormError from './FormError.js';

/** The key of a mutation that is still producing a field's value, such as a photo. */
export const FIELD_MUTATION_KEY = ['formField'];

export default function SubmitButton({ form, label }) {
    const hasPendingField = useIsMutating({ mutationKey: FIELD_MUTATION_KEY }) > 0;
    return (
        <>
            <FormError message={form.formError} />
            <Button
                label={label}
                size="large"
                disabled={hasPendingField}
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
}
