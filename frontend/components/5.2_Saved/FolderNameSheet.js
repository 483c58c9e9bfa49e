/** Asks for the name of a new folder, or for a new name for `folder`. Mount it to open it. */
import * as z from 'zod';
import {
    createFolderNameSchema,
    MAX_FOLDER_NAME_GRAPHEMES,
} from '../../../functions/domain/folders.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useFolders from '../../hooks/useFolders.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import FormField from '../FormField.js';
import Sheet from '../Sheet.js';
import SubmitButton from '../SubmitButton.js';

const DISCARD_DIALOG = {
    title: 'Discard this name?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
};

export default function FolderNameSheet({ title, submitLabel, folder, onSubmit, onClose }) {
    const { items: folders } = useFolders({ refetchOnMount: false });
    const takenNames = folders.filter(({ id }) => id !== folder?.id).map(({ name }) => name);
    const form = useSubmitForm({
        schema: z.object({ name: createFolderNameSchema(takenNames) }),
        defaultValues: { name: folder?.name ?? '' },
        async onSubmit({ name }) {
            await onSubmit(name);
            onClose();
        },
    });
    const { isDirty } = form.formState;
    const confirmDiscard = () => runConfirmedAction({ ...DISCARD_DIALOG, action: onClose });

    return (
        <Sheet
            isOpen
            title={title}
            canSwipeToClose={!isDirty}
            onClose={isDirty ? confirmDiscard : onClose}
        >
            <FormField
                autoFocus
                control={form.control}
                name="name"
                label="Folder name"
                maxGraphemes={MAX_FOLDER_NAME_GRAPHEMES}
                enterKeyHint="done"
                onSubmitEditing={form.submit}
            />
            <SubmitButton form={form} label={submitLabel} />
        </Sheet>
    );
}
