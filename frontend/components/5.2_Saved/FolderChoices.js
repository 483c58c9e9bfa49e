/** The member's folders as a single choice, inside the save sheet. */
import FolderAdd from 'iconsax-react-nativejs/dist/esm/FolderAdd';
import { StyleSheet } from 'react-native';
import useFolders from '../../hooks/useFolders.js';
import { spacing } from '../../theme.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import FolderChoiceRow from './FolderChoiceRow.js';

export default function FolderChoices({ selectedId, onSelect }) {
    return (
        <PagedSheetList
            list={useFolders()}
            contentContainerStyle={styles.content}
            renderItem={({ item: folder }) => (
                <FolderChoiceRow
                    folder={folder}
                    isSelected={folder.id === selectedId}
                    onPress={() => onSelect(folder)}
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
