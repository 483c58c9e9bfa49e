/** The end of the story tray: skeleton tiles while it loads, or Retry if nothing has loaded. */
import { range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme.js';
import Button from '../Button.js';
import Skeleton from '../Skeleton.js';
import { TRAY_RING_SIZE } from './TrayTile.js';

const SKELETON_COUNT = 4;
const SKELETON_SIZE = 54;

export default function TrayFooter({ list }) {
    const isLoading = (list.isPending || list.isLoadingMore) && !list.isPaused;
    const hasFailed = Boolean(list.error) && list.items.length === 0;
    return (
        <View style={styles.footer}>
            {isLoading &&
                range(SKELETON_COUNT).map((index) => <Skeleton key={index} style={styles.tile} />)}
            {hasFailed && (
                <Button
                    label="Reload stories"
                    variant="tinted"
                    size="small"
                    onPress={() => list.refetch()}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        height: TRAY_RING_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.lg,
        paddingLeft: spacing.sm,
    },
    tile: {
        width: SKELETON_SIZE,
        height: SKELETON_SIZE,
        borderRadius: SKELETON_SIZE * radii.avatarRatio,
    },
});
