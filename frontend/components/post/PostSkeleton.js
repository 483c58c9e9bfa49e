/** The loading state of a post deck. */
import { StyleSheet } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';
import SkeletonGroup from '../SkeletonGroup.js';

export default function PostSkeleton() {
    return (
        <SkeletonGroup>
            <Skeleton style={styles.card} />
        </SkeletonGroup>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.post },
});
