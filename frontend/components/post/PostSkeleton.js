/** The loading state of a post deck. */
import { StyleSheet, View } from 'react-native';
import { CARD_ASPECT_RATIO } from '../../../functions/domain/crop.js';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';

export default function PostSkeleton() {
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <Skeleton style={styles.card} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', aspectRatio: CARD_ASPECT_RATIO, borderRadius: radii.post },
});
