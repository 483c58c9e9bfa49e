/** Asks for the name of a new folder, or for a new name for `folder`. Mount it to open it. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import {
    createFolderNameSchema,
    MAX_FOLDER_NAME_GRAPHEMES,
} from '../../../functions/domain/folders.js';
import describeError from '../../helper/describeError.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import useFolders from '../../hooks/useFolders.js';
import Button from '../Button.js';
import FormField from '../FormField.js';
import Sheet from '../Sheet.js';

const DISCARD_DIALOG = {
    title: 'Discard this name?',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
};

export default function FolderNameSheet({ title, submitLabel, folder, onSubmit, onClose }) {
    const { items: folders } = useFolders({ refetchOnMount: false });
    const takenNames = folders.filter(({ id }) => id !== folder?.id).map(({ name }) => name);
    const { control, formState, handleSubmit, setError } = useForm({
        resolver: zodResolver(z.object({ name: createFolderNameSchema(takenNames) })),
        defaultValues: { name: folder?.name ?? '' },
    });

    const submitName = handleSubmit(async ({ name }) => {
        try {
            await onSubmit(name);
            onClose();
        } catch (error) {
            setError('name', { message: describeError(error) });
        }
    });
    const confirmDiscard = () => runConfirmedAction({ ...DISCARD_DIALOG, action: onClose });

    return (
        <Sheet
            isOpen
            title={title}
            canSwipeToClose={!formState.isDirty}
            onClose={formState.isDirty ? confirmDiscard : onClose}
        >
            <FormField
                autoFocus
                control={control}
                name="name"
                label="Folder name"
                maxGraphemes={MAX_FOLDER_NAME_GRAPHEMES}
                enterKeyHint="done"
                onSubmitEditing={submitName}
            />
            <Button
                label={submitLabel}
                size="large"
                isLoading={formState.isSubmitting}
                onPress={submitName}
            />
        </Sheet>
    );
}
