/** Calories in against calories out, as two bars on one scale. */
import { StyleSheet, View } from 'react-native';
import { formatValue, METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import { describeBalance } from '../../helper/health/scoreText.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import ProgressBar from '../ProgressBar.js';
import WrapCard from './WrapCard.js';

const BAR_COLORS = { kcalIn: colors.sky, kcalOut: colors.action };

export default function BalanceCard({ calories, onAdd }) {
    const maxKcal = Math.max(calories.kcalIn ?? 0, calories.kcalOut ?? 0, 1);
    return (
        <WrapCard
            title="Calorie balance"
            note={describeBalance(calories).note}
            missingMetrics={calories.missingMetrics}
            onAdd={onAdd}
        >
            {Object.entries(BAR_COLORS).map(([metric, color]) => (
                <View key={metric} style={styles.side}>
                    <View style={styles.labels}>
                        <AppText variant="label">{METRIC_DISPLAY[metric].label}</AppText>
                        <AppText variant="name">{formatValue(metric, calories[metric])}</AppText>
                    </View>
                    <ProgressBar
                        label={METRIC_DISPLAY[metric].label}
                        progress={(calories[metric] ?? 0) / maxKcal}
                        color={color}
                        trackColor={colors.hairline}
                        style={styles.bar}
                    />
                </View>
            ))}
        </WrapCard>
    );
}

const styles = StyleSheet.create({
    side: { gap: 6 },
    labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
    bar: { height: 10 },
});
