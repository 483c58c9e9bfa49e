/** The member's folders as a single choice, inside the save sheet. */
import useFolders from '../../hooks/useFolders.js';
import EmptyState from '../EmptyState.js';
import PagedSheetList from '../PagedSheetList.js';
import FolderChoiceRow from './FolderChoiceRow.js';

export default function FolderChoices({ selectedId, onSelect }) {
    return (
        <PagedSheetList
            list={useFolders()}
            renderItem={({ item: folder }) => (
                <FolderChoiceRow
                    folder={folder}
                    isSelected={folder.id === selectedId}
                    onPress={() => onSelect(folder)}
                />
            )}
            emptyState={
                <EmptyState
                    title="No folders yet"
                    message="Make one for this post. Only you can see what you save."
                />
            }
        />
    );
}
