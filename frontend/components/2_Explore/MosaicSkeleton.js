/** The loading state of the mosaic. */
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { TILE_MARGIN } from '../post/PostGridTile.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';
import MosaicRow, { getRowLayout } from './MosaicRow.js';

const ROW_COUNT = 3;

export default function MosaicSkeleton() {
    const tile = (
        <View style={styles.cell}>
            <Skeleton style={styles.tile} />
        </View>
    );
    return (
        <SkeletonGroup>
            {range(ROW_COUNT).map((index) => (
                <MosaicRow key={index} layout={getRowLayout(index)} tiles={[tile, tile, tile]} />
            ))}
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    cell: { aspectRatio: 1, padding: TILE_MARGIN },
    tile: { flex: 1 },
});
