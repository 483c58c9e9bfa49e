/** Profile Setup: photo, account type, name, handle, and a home gym or the account's own gym. */
import { noop } from 'es-toolkit/function';
import { useWatch } from 'react-hook-form';
import cancelSignUp from '../../backend/accounts/cancelSignUp.js';
import createProfile from '../../backend/accounts/createProfile.js';
import { setEmailPromptVisible } from '../../backend/accounts/emailPrompt.js';
import AccountTypeField from '../components/0.5_ProfileSetup/AccountTypeField.js';
import setupFormSchema from '../components/0.5_ProfileSetup/setupFormSchema.js';
import Button from '../components/Button.js';
import FormScreen from '../components/FormScreen.js';
import GymLocationFields from '../components/profileForm/GymLocationFields.js';
import HandleField from '../components/profileForm/HandleField.js';
import HomeGymField from '../components/profileForm/HomeGymField.js';
import NameField from '../components/profileForm/NameField.js';
import PhotoField from '../components/profileForm/PhotoField.js';
import SubmitButton from '../components/SubmitButton.js';
import requireDistinctGym from '../helper/requireDistinctGym.js';
import runConfirmedAction from '../helper/runConfirmedAction.js';
import useSession from '../hooks/useSession.js';
import useSubmitForm from '../hooks/useSubmitForm.js';

const DEFAULT_VALUES = {
    photo: null,
    type: 'member',
    name: '',
    handle: '',
    homeGymId: null,
    address: '',
    lat: '',
    lng: '',
};

function confirmCancel() {
    runConfirmedAction({
        title: 'Cancel your sign-up?',
        message: "We'll delete what you've entered so far. You can join again any time.",
        confirmLabel: 'Cancel sign-up',
        cancelLabel: 'Keep going',
        action: cancelSignUp,
    });
}

export default function ProfileSetup() {
    const { userId } = useSession();
    const form = useSubmitForm({
        schema: setupFormSchema,
        defaultValues: DEFAULT_VALUES,
        async onSubmit(profile) {
            if (profile.gym) await requireDistinctGym(profile.gym);
            // With the phone's storage full, Settings still offers the confirmation.
            await setEmailPromptVisible(userId, true).catch(noop);
            await createProfile(profile);
        },
    });
    const { control, setValue } = form;
    const isGym = useWatch({ control, name: 'type' }) === 'gym';

    return (
        <FormScreen
            title="Set up your profile"
            hasBack={false}
            right={<Button label="Cancel" variant="muted" size="small" onPress={confirmCancel} />}
        >
            <PhotoField control={control} />
            <AccountTypeField control={control} />
            <NameField control={control} isGym={isGym} />
            <HandleField control={control} />
            {isGym ? (
                <GymLocationFields control={control} setValue={setValue} />
            ) : (
                <HomeGymField control={control} />
            )}
            <SubmitButton form={form} label="Finish" />
        </FormScreen>
    );
}
