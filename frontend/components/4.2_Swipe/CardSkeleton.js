/** The shape of a card while the deck loads. */
import { StyleSheet } from 'react-native';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';

export default function CardSkeleton() {
    return (
        <SkeletonGroup style={StyleSheet.absoluteFill}>
            <Skeleton style={styles.card} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, borderRadius: radii.post },
});
