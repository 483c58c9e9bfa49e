/** One folder in the save sheet. */
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { radii } from '../../theme.js';
import SelectionMark from '../pickers/SelectionMark.js';
import Touchable from '../Touchable.js';
import FolderCaption, { describeFolder } from './FolderCaption.js';
import FolderCover from './FolderCover.js';

export default function FolderChoiceRow({ folder, selectionStore, onPress }) {
    const isSelected = useStore(selectionStore, ({ folderId }) => folderId === folder.id);
    return (
        <Touchable
            isWide
            role="radio"
            label={describeFolder(folder)}
            isSelected={isSelected}
            style={styles.row}
            onPress={onPress}
        >
            <FolderCover cover={folder.cover} iconSize={24} style={styles.cover} />
            <FolderCaption folder={folder} style={styles.caption} />
            <SelectionMark isSelected={isSelected} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingVertical: 6 },
    cover: { width: 52, borderRadius: radii.tile },
    caption: { flex: 1 },
});
