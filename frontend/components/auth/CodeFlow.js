/** Asks for an address, sends it a code, then calls `onSubmit({ address, code, password? })`. */
import { useState } from 'react';
import sendCode from '../../../backend/auth/sendCode.js';
import { codeRequestSchema } from '../../../functions/domain/authSchemas.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import useTypedAddress from '../../hooks/useTypedAddress.js';
import FormScreen from '../FormScreen.js';
import SubmitButton from '../SubmitButton.js';
import AddressField from './AddressField.js';
import CodeStep from './CodeStep.js';
import FormIntro from './FormIntro.js';

export default function CodeFlow({ title, message, purpose, onSubmit, ...codeStepProps }) {
    const [sentAddress, setSentAddress] = useState(null);
    const form = useSubmitForm({
        schema: codeRequestSchema,
        defaultValues: { address: useTypedAddress().address, purpose },
        async onSubmit(request) {
            await sendCode(request);
            setSentAddress(request.address);
        },
    });

    if (sentAddress) {
        return (
            <CodeStep
                address={sentAddress}
                purpose={purpose}
                onBack={() => setSentAddress(null)}
                onSubmit={(values) => onSubmit({ ...values, address: sentAddress })}
                {...codeStepProps}
            />
        );
    }
    return (
        <FormScreen>
            <FormIntro title={title} message={message} />
            <AddressField
                control={form.control}
                enterKeyHint="send"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label="Send code" />
        </FormScreen>
    );
}
