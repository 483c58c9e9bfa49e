/** The Trainer Profile Editor: specialties and linked gyms. Saving makes a member a trainer. */
import { deleteTrainerProfile, saveTrainerProfile } from '../../backend/gyms/trainerActions.js';
import AffiliationsField from '../components/5.4_TrainerEditor/AffiliationsField.js';
import SpecialtiesField from '../components/5.4_TrainerEditor/SpecialtiesField.js';
import trainerFormSchema from '../components/5.4_TrainerEditor/trainerFormSchema.js';
import AppText from '../components/AppText.js';
import Button from '../components/Button.js';
import FormScreen from '../components/FormScreen.js';
import SubmitButton from '../components/SubmitButton.js';
import runConfirmedAction from '../helper/runConfirmedAction.js';
import useEditForm from '../hooks/useEditForm.js';
import useSession from '../hooks/useSession.js';

export default function TrainerEditor() {
    const { type, specialties = [], affiliationGymIds = [] } = useSession().profile;
    const isTrainer = type === 'trainer';
    const form = useEditForm({
        schema: trainerFormSchema,
        defaultValues: { specialties, affiliationGymIds, newSpecialty: '' },
        onSubmit: saveTrainerProfile,
        successMessage: 'Trainer profile saved.',
    });

    async function confirmDelete() {
        const isDeleted = await runConfirmedAction({
            title: 'Stop being a trainer?',
            message: 'Your specialties and linked gyms are removed. Your posts and followers stay.',
            confirmLabel: 'Remove trainer profile',
            action: deleteTrainerProfile,
            successMessage: 'Trainer profile removed.',
        });
        if (isDeleted) form.closeForm();
    }

    return (
        <FormScreen title="Trainer profile">
            <AppText variant="secondary">
                Members find you by your specialties in search, and on the page of each gym you
                link.
            </AppText>
            <SpecialtiesField form={form} />
            <AffiliationsField control={form.control} />
            <SubmitButton form={form} label={isTrainer ? 'Save' : 'Become a trainer'} />
            {isTrainer && (
                <Button label="Stop being a trainer" variant="muted" onPress={confirmDelete} />
            )}
        </FormScreen>
    );
}
