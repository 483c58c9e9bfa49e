/** A rounded grey container. With `onPress` it is a button. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import Touchable from './Touchable.js';

export default function Card({ style, ...cardProps }) {
    return cardProps.onPress ? (
        <Touchable isWide style={[styles.card, style]} {...cardProps} />
    ) : (
        <View style={[styles.card, style]} {...cardProps} />
    );
}

const styles = StyleSheet.create({
    card: {
        gap: spacing.sm,
        padding: spacing.lg,
        borderRadius: radii.card,
        backgroundColor: colors.surface,
    },
});
