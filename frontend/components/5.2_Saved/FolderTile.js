/** One folder in the Saved grid. */
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme.js';
import Touchable from '../Touchable.js';
import FolderCaption, { describeFolder } from './FolderCaption.js';
import FolderCover from './FolderCover.js';

export const FOLDER_TILE_PADDING = 6;

export default function FolderTile({ folder, onPress }) {
    return (
        <Touchable
            isWide
            role="link"
            label={describeFolder(folder)}
            style={styles.tile}
            onPress={onPress}
        >
            <FolderCover cover={folder.cover} iconSize={44} style={styles.cover} />
            <FolderCaption folder={folder} style={styles.caption} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: { gap: spacing.xs, padding: FOLDER_TILE_PADDING },
    cover: { borderRadius: radii.card },
    caption: { padding: spacing.xs },
});
