/** The headline of a chart card: a caption, one value and, for weight, the weekly rate. */
import { StyleSheet, View } from 'react-native';
import { getWeeklyRate } from '../../../backend/health/trends.js';
import { getUnit } from '../../../backend/health/units.js';
import {
    formatSigned,
    formatValueParts,
    METRIC_DISPLAY,
} from '../../helper/health/metricDisplay.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Stat from '../Stat.js';

export default function ChartHeading({ metric, label, value, note, readings, units }) {
    const { symbol, factor, decimals } = getUnit(metric, units);
    const weeklyRate = metric === 'weightKg' ? getWeeklyRate(readings) : null;
    return (
        <View style={styles.heading}>
            <Stat
                icon={METRIC_DISPLAY[metric].icon}
                label={label}
                {...formatValueParts(metric, value, units)}
                note={note}
                style={styles.stat}
            />
            {weeklyRate !== null && (
                <AppText variant="labelStrong" color={colors.action}>
                    {formatSigned(weeklyRate / factor, decimals)} {symbol} a week
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    stat: { flex: 1 },
});
