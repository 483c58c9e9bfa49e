/** Takes the code that was sent to `address`, and with `hasNewPassword` a new password too. */
import {
    CODE_LENGTH,
    codeEntrySchema,
    passwordChangeSchema,
} from '../../../functions/domain/authSchemas.js';
import formatAddress from '../../helper/formatAddress.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import SubmitButton from '../SubmitButton.js';
import CodeInput from './CodeInput.js';
import PasswordField from './PasswordField.js';
import ResendButton from './ResendButton.js';

const codeAndPasswordSchema = codeEntrySchema.extend(passwordChangeSchema.shape);

export default function CodeForm({
    address,
    purpose,
    submitLabel,
    hasNewPassword = false,
    onSubmit,
}) {
    const form = useSubmitForm({
        schema: hasNewPassword ? codeAndPasswordSchema : codeEntrySchema,
        defaultValues: { code: '', password: '' },
        onSubmit,
    });
    return (
        <>
            <AppText color={colors.secondaryText}>
                We sent a {CODE_LENGTH}-digit code to{' '}
                <AppText variant="name">{formatAddress(address)}</AppText>.
            </AppText>
            <CodeInput
                control={form.control}
                onComplete={hasNewPassword ? () => form.setFocus('password') : form.submit}
            />
            {hasNewPassword && (
                <PasswordField
                    isNew
                    control={form.control}
                    label="New password"
                    onSubmitEditing={form.submit}
                />
            )}
            <SubmitButton form={form} label={submitLabel} />
            <ResendButton address={address} purpose={purpose} />
        </>
    );
}
