/** One labelled number with its unit and an optional `note`. */
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme.js';
import AppText from './AppText.js';

export default function Stat({
    icon: Icon,
    iconColor = colors.action,
    label,
    value,
    unit,
    note,
    style,
}) {
    return (
        <View style={style}>
            <View style={styles.labelRow}>
                {Icon && <Icon size={16} variant="Bold" color={iconColor} />}
                <AppText variant="label" style={styles.label}>
                    {label}
                </AppText>
            </View>
            <View style={styles.valueRow}>
                <AppText variant="stat">{value}</AppText>
                {Boolean(unit) && <AppText variant="label"> {unit}</AppText>}
            </View>
            {Boolean(note) && <AppText variant="tiny">{note}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: 3 },
    label: { flex: 1 },
    // The auto margin levels the values of neighboring tiles when only one label wraps.
    valueRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: 2,
        marginTop: 'auto',
    },
});
