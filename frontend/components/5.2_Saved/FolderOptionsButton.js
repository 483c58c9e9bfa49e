/** A folder's "more" button: rename and delete. */
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import More from 'iconsax-react-nativejs/dist/esm/More';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import { useState } from 'react';
import deleteFolder from '../../../backend/saved/deleteFolder.js';
import renameFolder from '../../../backend/saved/renameFolder.js';
import { isolateText } from '../../helper/joinLabels.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import IconButton from '../IconButton.js';
import OptionsSheet from '../OptionsSheet.js';
import FolderNameSheet from './FolderNameSheet.js';

export default function FolderOptionsButton({ folder, onDeleted }) {
    const [sheetName, setSheetName] = useState(null);
    const closeSheet = () => setSheetName(null);

    async function confirmDelete() {
        const isDeleted = await runConfirmedAction({
            title: `Delete ${isolateText(folder.name)}?`,
            message: "Everything in it will be unsaved. The posts themselves won't be deleted.",
            confirmLabel: 'Delete',
            successMessage: 'Folder deleted',
            action: () => deleteFolder(folder.id),
        });
        if (isDeleted) onDeleted();
    }

    return (
        <>
            <IconButton
                icon={More}
                label="Folder options"
                onPress={() => setSheetName('options')}
            />
            <OptionsSheet
                isOpen={sheetName === 'options'}
                title="Folder options"
                options={[
                    { label: 'Rename folder', icon: Edit2, onPress: () => setSheetName('rename') },
                    {
                        label: 'Delete folder',
                        icon: Trash,
                        isDestructive: true,
                        onPress: confirmDelete,
                    },
                ]}
                onClose={closeSheet}
            />
            {sheetName === 'rename' && (
                <FolderNameSheet
                    title="Rename folder"
                    submitLabel="Rename"
                    folder={folder}
                    onSubmit={(name) => renameFolder(folder.id, name)}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
