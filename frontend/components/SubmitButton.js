/** The main action of a useSubmitForm form, under the error of the form as a whole. */
import Button from './Button.js';
import FormError from './FormError.js';

export default function SubmitButton({ form, label }) {
    return (
        <>
            <FormError message={form.formError} />
            <Button
                label={label}
                size="large"
                isLoading={form.isSubmitting}
                onPress={form.submit}
            />
        </>
    );
}
