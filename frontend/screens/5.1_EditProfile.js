/** Edit Profile: photo, name, handle, bio and home gym. */
import { pick } from 'es-toolkit/object';
import { useEffect, useState } from 'react';
import * as z from 'zod';
import updateProfile from '../../backend/accounts/updateProfile.js';
import { MAX_BIO_GRAPHEMES, profileEditSchema } from '../../functions/domain/accountSchemas.js';
import FormField from '../components/FormField.js';
import FormScreen from '../components/FormScreen.js';
import HandleField from '../components/profileForm/HandleField.js';
import HomeGymField from '../components/profileForm/HomeGymField.js';
import NameField from '../components/profileForm/NameField.js';
import PhotoField from '../components/profileForm/PhotoField.js';
import SubmitButton from '../components/SubmitButton.js';
import showToast from '../helper/showToast.js';
import useConfirmDiscard from '../hooks/useConfirmDiscard.js';
import useGoBack from '../hooks/useGoBack.js';
import useSession from '../hooks/useSession.js';
import useSubmitForm from '../hooks/useSubmitForm.js';

// A new photo is still a local file, which the server checks after its upload.
const schema = profileEditSchema.extend({ photo: z.any() });

export default function EditProfile() {
    const { profile } = useSession();
    const goBack = useGoBack();
    const [isSaved, setIsSaved] = useState(false);
    const form = useSubmitForm({
        schema,
        defaultValues: pick(profile, Object.keys(schema.shape)),
        async onSubmit(values) {
            await updateProfile(values);
            showToast('Profile saved');
            setIsSaved(true);
        },
    });
    const { control, formState } = form;
    const isGym = profile.type === 'gym';

    useConfirmDiscard(formState.isDirty && !isSaved);
    // In an effect, so that the discard guard is off before the screen is left.
    useEffect(() => {
        if (isSaved) goBack();
    }, [isSaved, goBack]);

    return (
        <FormScreen title="Edit profile">
            <PhotoField control={control} />
            <NameField control={control} isGym={isGym} />
            <HandleField control={control} currentHandle={profile.handle} />
            <FormField
                multiline
                control={control}
                name="bio"
                label="Bio"
                maxGraphemes={MAX_BIO_GRAPHEMES}
            />
            {!isGym && <HomeGymField control={control} />}
            <SubmitButton form={form} label="Save" />
        </FormScreen>
    );
}
