/** Signs the member in again with their current password. */
import signInWithPassword from '../../../backend/auth/signInWithPassword.js';
import { passwordSignInSchema } from '../../../functions/domain/authSchemas.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import SubmitButton from '../SubmitButton.js';
import PasswordField from './PasswordField.js';

export default function CurrentPasswordForm({ address, onSignedIn }) {
    const form = useSubmitForm({
        schema: passwordSignInSchema,
        defaultValues: { address, password: '' },
        async onSubmit(credentials) {
            await signInWithPassword(credentials);
            onSignedIn();
        },
    });
    return (
        <>
            <PasswordField
                control={form.control}
                label="Current password"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Continue" />
        </>
    );
}
