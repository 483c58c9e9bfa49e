/** The member's folders as a single choice, inside the save sheet. A choice renders only its rows. */
import FolderAdd from 'iconsax-react-nativejs/dist/esm/FolderAdd';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import showError from '../../helper/showError.js';
import useFolders from '../../hooks/useFolders.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import FolderChoiceRow from './FolderChoiceRow.js';

export default function FolderChoices({ selectedId, onSelect }) {
    const [selectionStore] = useState(() => createStore(() => ({ folderId: selectedId })));
    const [openedAt] = useState(Date.now);
    const list = useFolders({ shouldApplyWrite: ({ queuedAt }) => queuedAt <= openedAt });

    function selectFolder(folder) {
        selectionStore.setState({ folderId: folder.id });
        onSelect(folder).catch((error) => {
            selectionStore.setState({ folderId: selectedId });
            showError(error);
        });
    }

    return (
        <PagedSheetList
            list={list}
            contentContainerStyle={styles.content}
            renderItem={({ item: folder }) => (
                <FolderChoiceRow
                    folder={folder}
                    selectionStore={selectionStore}
                    onPress={() => selectFolder(folder)}
                />
            )}
            emptyState={
                <EmptyState
                    icon={FolderAdd}
                    style={styles.empty}
                    title="No folders yet"
                    message="Make one for this post. Only you can see what you save."
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1 },
    empty: { paddingVertical: spacing.lg },
});
