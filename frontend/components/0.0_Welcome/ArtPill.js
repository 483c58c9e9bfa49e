/** A label that floats over the Welcome picture. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function ArtPill({ icon: Icon, color, label, style }) {
    return (
        <View style={[styles.pill, style]}>
            <Icon size={18} variant="Bold" color={color} />
            <AppText variant="name" allowFontScaling={false}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        position: 'absolute',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.background,
        boxShadow: shadows.floating,
    },
});
