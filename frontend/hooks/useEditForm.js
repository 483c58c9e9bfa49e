/** A useSubmitForm for an edit screen: asks before discarding changes, and goes back once saved. */
import { useEffect, useState } from 'react';
import showToast from '../helper/showToast.js';
import useConfirmDiscard from './useConfirmDiscard.js';
import useGoBack from './useGoBack.js';
import useSubmitForm from './useSubmitForm.js';

export default function useEditForm({ onSubmit, successMessage, ...formOptions }) {
    const goBack = useGoBack();
    const [isSaved, setIsSaved] = useState(false);
    const form = useSubmitForm({
        ...formOptions,
        async onSubmit(values) {
            await onSubmit(values);
            showToast(successMessage);
            setIsSaved(true);
        },
    });

    useConfirmDiscard(form.formState.isDirty && !isSaved);
    // In an effect, so that the discard guard is off before the screen is left.
    useEffect(() => {
        if (isSaved) goBack();
    }, [isSaved, goBack]);

    return { ...form, closeForm: () => setIsSaved(true) };
}
