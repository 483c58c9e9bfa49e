/** The fields of Edit gym. A changed name or location is first checked against nearby gyms. */
import { pick } from 'es-toolkit/object';
import * as z from 'zod';
import updateGym from '../../../backend/gyms/updateGym.js';
import { MAX_BIO_GRAPHEMES, profileEditSchema } from '../../../functions/domain/accountSchemas.js';
import { gymSchema } from '../../../functions/domain/gymSchemas.js';
import requireDistinctGym from '../../helper/requireDistinctGym.js';
import useEditForm from '../../hooks/useEditForm.js';
import useSession from '../../hooks/useSession.js';
import FormField from '../FormField.js';
import GymLocationFields from '../profileForm/GymLocationFields.js';
import NameField from '../profileForm/NameField.js';
import PhotoField from '../profileForm/PhotoField.js';
import SubmitButton from '../SubmitButton.js';

// A new photo is still a local file, which the server checks after its upload.
const schema = profileEditSchema.extend({ ...gymSchema.shape, photo: z.any() });
const GYM_FIELDS = Object.keys(gymSchema.shape);

export default function GymForm({ gym }) {
    const { profile } = useSession();
    const form = useEditForm({
        schema,
        defaultValues: {
            ...pick(profile, Object.keys(profileEditSchema.shape)),
            address: gym.address,
            lat: String(gym.lat),
            lng: String(gym.lng),
        },
        async onSubmit(values) {
            if (GYM_FIELDS.some((field) => values[field] !== gym[field]))
                await requireDistinctGym(values);
            await updateGym(values);
        },
        successMessage: 'Gym saved.',
    });
    const { control, setValue } = form;

    return (
        <>
            <PhotoField control={control} />
            <NameField isGym control={control} />
            <FormField
                multiline
                control={control}
                name="bio"
                label="Bio"
                maxGraphemes={MAX_BIO_GRAPHEMES}
            />
            <GymLocationFields control={control} setValue={setValue} />
            <SubmitButton form={form} label="Save" />
        </>
    );
}
