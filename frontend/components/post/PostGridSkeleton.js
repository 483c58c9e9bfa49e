/** The loading state of a PostGrid. */
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';
import { COLUMN_COUNT, TILE_MARGIN } from './PostGridTile.js';

const ROW_COUNT = 3;

export default function PostGridSkeleton() {
    return (
        <SkeletonGroup style={styles.grid}>
            {range(ROW_COUNT * COLUMN_COUNT).map((index) => (
                <View key={index} style={styles.cell}>
                    <Skeleton style={styles.tile} />
                </View>
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap' },
    cell: { width: '33.33%', padding: TILE_MARGIN },
    tile: { aspectRatio: 1 },
});
