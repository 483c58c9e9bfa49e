/** Edit Profile: photo, name, handle, bio and home gym. */
import { pick } from 'es-toolkit/object';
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
import useEditForm from '../hooks/useEditForm.js';
import useSession from '../hooks/useSession.js';

// A new photo is still a local file, which the server checks after its upload.
const schema = profileEditSchema.extend({ photo: z.any() });

export default function EditProfile() {
    const { profile } = useSession();
    const form = useEditForm({
        schema,
        defaultValues: pick(profile, Object.keys(schema.shape)),
        onSubmit: updateProfile,
        successMessage: 'Profile saved.',
    });
    const { control } = form;
    const isGym = profile.type === 'gym';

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
