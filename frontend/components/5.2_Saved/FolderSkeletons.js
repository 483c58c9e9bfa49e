/** The loading state of the Saved grid. */
import { StyleSheet } from 'react-native';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';
import { FOLDER_TILE_PADDING } from './FolderTile.js';

export default function FolderSkeletons() {
    return (
        <SkeletonGroup style={styles.row}>
            <Skeleton style={styles.cover} />
            <Skeleton style={styles.cover} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    cover: { flex: 1, aspectRatio: 1, margin: FOLDER_TILE_PADDING, borderRadius: radii.card },
});
