/** Takes a new password and calls `onSubmit(password)`. */
import { passwordChangeSchema } from '../../../functions/domain/authSchemas.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import SubmitButton from '../SubmitButton.js';
import PasswordField from './PasswordField.js';

export default function NewPasswordForm({ onSubmit }) {
    const form = useSubmitForm({
        schema: passwordChangeSchema,
        defaultValues: { password: '' },
        onSubmit: ({ password }) => onSubmit(password),
    });
    return (
        <>
            <PasswordField
                isNew
                control={form.control}
                label="New password"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Save password" />
        </>
    );
}
