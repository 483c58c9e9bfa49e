/** One labelled number with its unit and an optional `note`. Tiles in a row share its width. */
import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme.js';
import AppText from './AppText.js';
import Card from './Card.js';

export default function StatTile({
    icon: Icon,
    iconColor = colors.action,
    label,
    value,
    unit,
    note,
    onPress,
    style,
}) {
    const reading = unit ? `${value} ${unit}` : String(value);
    return (
        <Card
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={compact([label, reading, note]).join(', ')}
            style={[styles.tile, style]}
            onPress={onPress}
        >
            <View style={styles.labelRow}>
                {Icon && <Icon size={16} variant="Bold" color={iconColor} />}
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
            </View>
            <AppText variant="stat">
                {value}
                {Boolean(unit) && <AppText variant="label"> {unit}</AppText>}
            </AppText>
            {Boolean(note) && <AppText variant="tiny">{note}</AppText>}
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: { flex: 1, justifyContent: 'flex-start', gap: 0, padding: 14 },
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xs },
    label: { flex: 1 },
});
