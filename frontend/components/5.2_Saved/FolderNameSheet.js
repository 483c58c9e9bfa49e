/** Asks for the name of a new folder, or for a new name for `folder`. Mount it to open it. */
import * as z from 'zod';
import { createFolderNameSchema } from '../../../functions/domain/folderSchemas.js';
import { MAX_FOLDER_NAME_GRAPHEMES } from '../../../functions/domain/folders.js';
import useFolders from '../../hooks/useFolders.js';
import useSubmitForm from '../../hooks/useSubmitForm.js';
import FormField from '../FormField.js';
import FormSheet from '../FormSheet.js';
import SubmitButton from '../SubmitButton.js';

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

    return (
        <FormSheet
            title={title}
            hasChanges={form.formState.isDirty}
            discardTitle="Discard this name?"
            onClose={onClose}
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
        </FormSheet>
    );
}
