/** Lays children over a dark gradient at a photo's edge. Touches elsewhere reach the photo. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients } from '../../theme.js';

const GRADIENTS_BY_EDGE = { top: gradients.photoTop, bottom: gradients.photoBottom };

export default function PhotoGradient({ edge, style, children }) {
    return (
        <View style={[styles.container, style]}>
            <LinearGradient {...GRADIENTS_BY_EDGE[edge]} style={styles.gradient} />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { pointerEvents: 'box-none' },
    gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
