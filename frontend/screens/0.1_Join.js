/** Sign-up: an email or phone number, a password, a birth date, and then a code if one is needed. */
import { useState } from 'react';
import signUp from '../../backend/auth/signUp.js';
import signUpWithCode from '../../backend/auth/signUpWithCode.js';
import { isAdult, UNDERAGE_MESSAGE } from '../../functions/domain/age.js';
import { signUpSchema } from '../../functions/domain/authSchemas.js';
import { getUtcOffsetMin, toLocalDate } from '../../functions/domain/time.js';
import BirthDateField from '../components/0.1_Join/BirthDateField.js';
import PolicyLinks from '../components/0.1_Join/PolicyLinks.js';
import RulesCheckbox from '../components/0.1_Join/RulesCheckbox.js';
import AddressField from '../components/auth/AddressField.js';
import CodeStep from '../components/auth/CodeStep.js';
import FormIntro from '../components/auth/FormIntro.js';
import PasswordField from '../components/auth/PasswordField.js';
import Button from '../components/Button.js';
import FormScreen from '../components/FormScreen.js';
import SubmitButton from '../components/SubmitButton.js';
import useSubmitForm from '../hooks/useSubmitForm.js';

// The server checks the age again. Checking here keeps a minor's details on the phone.
const schema = signUpSchema.extend({
    birthDate: signUpSchema.shape.birthDate.refine(
        (birthDate) => isAdult(birthDate, toLocalDate(Date.now())),
        UNDERAGE_MESSAGE,
    ),
    utcOffsetMin: signUpSchema.shape.utcOffsetMin.default(() => getUtcOffsetMin(Date.now())),
});
const DEFAULT_VALUES = { address: '', password: '', birthDate: '', acceptsRules: false };

export default function Join({ navigation }) {
    const [pendingDetails, setPendingDetails] = useState(null);
    const form = useSubmitForm({
        schema,
        defaultValues: DEFAULT_VALUES,
        async onSubmit(details) {
            const { isCodeRequired } = await signUp(details);
            if (isCodeRequired) setPendingDetails(details);
        },
    });

    if (pendingDetails) {
        return (
            <CodeStep
                address={pendingDetails.address}
                purpose="signUp"
                submitLabel="Continue"
                onBack={() => setPendingDetails(null)}
                onSubmit={({ code }) => signUpWithCode(pendingDetails, code)}
            />
        );
    }
    return (
        <FormScreen>
            <FormIntro title="Join Liftfolk" message="It takes less than a rest between sets." />
            <AddressField
                control={form.control}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField isNew control={form.control} />
            <BirthDateField control={form.control} />
            <RulesCheckbox control={form.control} />
            <SubmitButton form={form} label="Sign up" />
            <Button
                label="I already have an account"
                variant="plain"
                onPress={() => navigation.replace('SignIn')}
            />
            <PolicyLinks />
        </FormScreen>
    );
}
