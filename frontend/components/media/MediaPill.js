/** A small dark pill with an icon, a label or both, readable over any picture. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function MediaPill({ icon: Icon, iconVariant = 'Bold', label, style }) {
    return (
        <View style={[styles.pill, Boolean(label) && styles.labelled, style]}>
            {Icon && (
                <View>
                    <Icon size={label ? 14 : 16} variant={iconVariant} color={colors.onPhoto} />
                </View>
            )}
            {Boolean(label) && (
                <AppText variant="onPhotoSmall" numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        justifyContent: 'center',
        gap: 5,
        minWidth: 28,
        maxWidth: '100%',
        minHeight: 28,
        borderRadius: radii.pill,
        backgroundColor: colors.darkPill,
        pointerEvents: 'none',
    },
    labelled: { paddingHorizontal: spacing.md },
    label: { flexShrink: 1 },
});
