/** The shape of a card while the deck loads. */
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme.js';
import Skeleton from '../Skeleton.js';

export default function CardSkeleton() {
    return (
        <View accessible role="progressbar" aria-label="Loading" style={StyleSheet.absoluteFill}>
            <Skeleton style={styles.card} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, borderRadius: radii.post },
});
