/** The form field `password`. With `isNew`, a password manager offers to generate one. */
import { MIN_PASSWORD_LENGTH } from '../../../functions/domain/authSchemas.js';
import FormField from '../FormField.js';

export default function PasswordField({ isNew = false, ...fieldProps }) {
    return (
        <FormField
            secureTextEntry
            name="password"
            label="Password"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
            {...fieldProps}
        />
    );
}
