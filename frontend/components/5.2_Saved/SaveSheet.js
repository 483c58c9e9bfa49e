/** Saves or moves a post to a chosen or new folder, or unsaves it. Mount it to open it. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import createFolder from '../../../backend/saved/createFolder.js';
import setSavedFolder from '../../../backend/saved/setSavedFolder.js';
import { isolateText } from '../../helper/joinLabels.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import waitForPaint from '../../helper/waitForPaint.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';
import Sheet from '../Sheet.js';
import FolderChoices from './FolderChoices.js';
import FolderNameSheet from './FolderNameSheet.js';

export default function SaveSheet({ post, savedFolderId, onClose }) {
    const [isNaming, setIsNaming] = useState(false);

    async function changeFolder(folderId, message) {
        if (folderId !== savedFolderId) {
            await setSavedFolder(post, folderId);
            await waitForPaint();
            showToast(message);
        }
        onClose();
    }

    function saveToFolder({ id, name }) {
        return changeFolder(id, `${savedFolderId ? 'Moved' : 'Saved'} to ${isolateText(name)}.`);
    }

    function unsavePost() {
        changeFolder(null, 'Removed from Saved.').catch(showError);
    }

    if (isNaming) {
        return (
            <FolderNameSheet
                title="New folder"
                submitLabel="Create and save"
                onSubmit={async (name) => saveToFolder({ id: await createFolder(name), name })}
                onClose={onClose}
            />
        );
    }
    return (
        <Sheet
            isOpen
            title={savedFolderId ? 'Move to a folder' : 'Save to a folder'}
            size="tall"
            tallHeight="58%"
            onClose={onClose}
            footer={
                <View style={styles.actions}>
                    <Button
                        label="New folder"
                        variant="tinted"
                        icon={Add}
                        style={styles.action}
                        onPress={() => setIsNaming(true)}
                    />
                    {Boolean(savedFolderId) && (
                        <Button
                            label="Unsave"
                            variant="danger"
                            style={styles.action}
                            onPress={unsavePost}
                        />
                    )}
                </View>
            }
        >
            <FolderChoices selectedId={savedFolderId} onSelect={saveToFolder} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.md },
    action: { flexGrow: 1 },
});
