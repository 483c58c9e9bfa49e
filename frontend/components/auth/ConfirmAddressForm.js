/** Sends a code to the signed-in member's own address on request, then takes it. */
import { useMutation } from '@tanstack/react-query';
import confirmAddress from '../../../backend/auth/confirmAddress.js';
import sendCode from '../../../backend/auth/sendCode.js';
import describeError from '../../helper/describeError.js';
import Button from '../Button.js';
import FormError from '../FormError.js';
import CodeForm from './CodeForm.js';

/** `children` and the send button, with `buttonProps`, are shown until the code is sent. */
export default function ConfirmAddressForm({ address, buttonProps, onConfirmed, children }) {
    const request = { address, purpose: 'confirm' };
    const sending = useMutation({ mutationFn: sendCode });

    async function submitCode({ code }) {
        await confirmAddress(code);
        onConfirmed();
    }

    if (sending.isSuccess) {
        return <CodeForm {...request} submitLabel="Confirm" onSubmit={submitCode} />;
    }
    return (
        <>
            {children}
            <FormError message={sending.error && describeError(sending.error)} />
            <Button
                {...buttonProps}
                isLoading={sending.isPending}
                onPress={() => sending.mutate(request)}
            />
        </>
    );
}
