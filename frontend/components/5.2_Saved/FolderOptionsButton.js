/** A folder's "more" button: rename and delete. */
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import deleteFolder from '../../../backend/saved/deleteFolder.js';
import renameFolder from '../../../backend/saved/renameFolder.js';
import { isolateText } from '../../helper/joinLabels.js';
import runConfirmedAction from '../../helper/runConfirmedAction.js';
import OptionsButton from '../OptionsButton.js';
import FolderNameSheet from './FolderNameSheet.js';

export default function FolderOptionsButton({ folder, onDeleted }) {
    async function confirmDelete() {
        const isDeleted = await runConfirmedAction({
            title: `Delete ${isolateText(folder.name)}?`,
            message: "Everything in it will be unsaved. The posts themselves won't be deleted.",
            confirmLabel: 'Delete',
            successMessage: 'Folder deleted.',
            action: () => deleteFolder(folder.id),
        });
        if (isDeleted) onDeleted();
    }

    function renderRenameSheet(onClose) {
        return (
            <FolderNameSheet
                title="Rename folder"
                submitLabel="Rename"
                folder={folder}
                onSubmit={(name) => renameFolder(folder.id, name)}
                onClose={onClose}
            />
        );
    }

    const options = [
        { icon: Edit2, label: 'Rename folder', renderSheet: renderRenameSheet },
        { icon: Trash, label: 'Delete folder', isDestructive: true, onPress: confirmDelete },
    ];
    return <OptionsButton label="Folder options" options={options} />;
}
