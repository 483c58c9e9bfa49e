/** One input of the recovery score and the points that it added or took. */
import { StyleSheet, View } from 'react-native';
import { formatSigned, METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import { colors, radii } from '../../theme.js';
import AppText from '../AppText.js';

const ICON_TILE_SIZE = 40;

export default function RecoveryFactorRow({ metric, comparison, points }) {
    const { label, icon: Icon } = METRIC_DISPLAY[metric];
    const signColor = points > 0 ? colors.success : colors.streak;
    return (
        <View accessible style={styles.row}>
            <View style={styles.iconTile}>
                <Icon size={20} variant="Bold" color={colors.action} />
            </View>
            <View style={styles.textColumn}>
                <AppText variant="name">{label}</AppText>
                <AppText variant="label">{comparison}</AppText>
            </View>
            <AppText variant="heading" color={points === 0 ? colors.secondaryText : signColor}>
                {formatSigned(points, 1)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    iconTile: {
        width: ICON_TILE_SIZE,
        height: ICON_TILE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: ICON_TILE_SIZE * radii.avatarRatio,
        backgroundColor: colors.background,
    },
    textColumn: { flex: 1 },
});
