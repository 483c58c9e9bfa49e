/** The loading state of a post deck. */
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';
import { POST_ASPECT_RATIO } from './PostCard.js';

export default function PostSkeleton() {
    return (
        <View accessible role="progressbar" aria-label="Loading">
            <Skeleton style={styles.card} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { width: '100%', aspectRatio: POST_ASPECT_RATIO, borderRadius: radii.post },
});
