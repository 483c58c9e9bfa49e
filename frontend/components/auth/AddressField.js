/** The form field `address`: an email or a phone number. */
import FormField from '../FormField.js';

export default function AddressField(fieldProps) {
    return (
        <FormField
            name="address"
            label="Email or phone number"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            submitBehavior="submit"
            {...fieldProps}
        />
    );
}
