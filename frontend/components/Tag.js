/** A small read-only pill, such as a specialty or "Needs a spot". */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';

const VARIANTS = {
    neutral: { backgroundColor: colors.surface, color: colors.text },
    warning: { backgroundColor: colors.streakTint, color: colors.streak },
};

export default function Tag({ label, variant = 'neutral' }) {
    const { backgroundColor, color } = VARIANTS[variant];
    return (
        <View style={[styles.tag, { backgroundColor }]}>
            <AppText variant="labelStrong" color={color}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: { paddingHorizontal: spacing.md, paddingVertical: 6, borderRadius: radii.pill },
});
