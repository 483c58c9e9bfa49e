/** The Dating Profile's fields. The first save turns dating on; afterwards a switch does. */
import { pick } from 'es-toolkit/object';
import Heart from 'iconsax-react-nativejs/dist/esm/Heart';
import { useEffect, useEffectEvent, useState } from 'react';
import * as z from 'zod';
import saveDatingProfile from '../../../backend/dating/saveDatingProfile.js';
import setDatingEnabled from '../../../backend/dating/setDatingEnabled.js';
import { MIN_AGE } from '../../../functions/domain/age.js';
import {
    createDatingProfileSchema,
    MAX_DATING_BIO_GRAPHEMES,
} from '../../../functions/domain/datingSchemas.js';
import { GENDER_OPTIONS, INTENT_OPTIONS } from '../../helper/dating/datingLabels.js';
import showToast from '../../helper/showToast.js';
import useOpenSwipe from '../../hooks/dating/useOpenSwipe.js';
import useConfirmDiscard from '../../hooks/useConfirmDiscard.js';
import useGoBack from '../../hooks/useGoBack.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import SettingSwitch from '../5.3_Settings/SettingSwitch.js';
import FormError from '../FormError.js';
import FormField from '../FormField.js';
import SectionTitle from '../SectionTitle.js';
import SubmitButton from '../SubmitButton.js';
import ChoiceField from './ChoiceField.js';
import FilterFields from './FilterFields.js';
import PhotoGridField from './PhotoGridField.js';
import PreviewButton from './PreviewButton.js';
import VisibilityStatement from './VisibilityStatement.js';

// A new photo is still a local file, which the server checks after its upload.
const schema = createDatingProfileSchema(z.any());

const DEFAULT_VALUES = {
    photos: [],
    bio: '',
    gender: null,
    intent: null,
    interestedIn: [],
    minAge: MIN_AGE,
    maxAge: 99,
    maxKm: 25,
    isHiddenFromGym: false,
};

function getFormValues(datingProfile) {
    const values = pick(datingProfile ?? DEFAULT_VALUES, Object.keys(DEFAULT_VALUES));
    return { ...values, minAge: String(values.minAge), maxAge: String(values.maxAge) };
}

export default function DatingProfileForm({ datingProfile }) {
    const goBack = useGoBack();
    const openSwipe = useOpenSwipe();
    const [outcome, setOutcome] = useState(null);
    const isNew = datingProfile === null;
    const form = useSubmitForm({
        schema,
        defaultValues: getFormValues(datingProfile),
        async onSubmit(values) {
            await saveDatingProfile(isNew ? { ...values, enabled: true } : values);
            showToast(isNew ? 'Dating is on.' : 'Dating Profile saved.');
            setOutcome(isNew ? 'created' : 'updated');
        },
    });
    const { control, formState } = form;
    const hasFieldError = Object.keys(DEFAULT_VALUES).some((name) => formState.errors[name]);

    // The form opens on the cached profile, which the stored one can replace.
    const resetIfUnedited = useEffectEvent((storedProfile) => {
        if (!formState.isDirty) form.reset(getFormValues(storedProfile));
    });
    useEffect(() => resetIfUnedited(datingProfile), [datingProfile]);

    useConfirmDiscard(formState.isDirty && !outcome);
    // In an effect, so that the discard guard is off before the screen is left.
    useEffect(() => {
        if (outcome === 'created') openSwipe();
        if (outcome === 'updated') goBack();
    }, [outcome, openSwipe, goBack]);

    return (
        <>
            {!isNew && (
                <SettingSwitch
                    icon={Heart}
                    label="Dating"
                    description="Turning it off removes your card at once. Your matches and chats stay."
                    value={datingProfile.enabled}
                    onSave={setDatingEnabled}
                />
            )}
            <VisibilityStatement />
            <SectionTitle right={<PreviewButton control={control} />}>Your card</SectionTitle>
            <PhotoGridField control={control} />
            <FormField
                multiline
                control={control}
                name="bio"
                label="Bio"
                placeholder="How you train, and who you'd like to meet"
                maxGraphemes={MAX_DATING_BIO_GRAPHEMES}
            />
            <ChoiceField control={control} name="gender" label="Gender" options={GENDER_OPTIONS} />
            <ChoiceField
                control={control}
                name="intent"
                label="Looking for"
                options={INTENT_OPTIONS}
            />
            <FilterFields control={control} />
            <FormError message={hasFieldError ? 'Check the fields marked above.' : null} />
            <SubmitButton form={form} label={isNew ? 'Turn on dating' : 'Save'} />
        </>
    );
}
