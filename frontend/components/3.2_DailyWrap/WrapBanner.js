/** The day's three headline numbers on a dark banner. */
import { StyleSheet, View } from 'react-native';
import { getValue } from '../../../backend/health/dailyValues.js';
import { formatValue } from '../../helper/health/metricDisplay.js';
import { describeBalance, describeRecovery } from '../../helper/health/scoreText.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function WrapBanner({ calories, recovery, health, date }) {
    const figures = [
        { label: 'Steps', value: formatValue('steps', getValue(health.days, date, 'steps')) },
        { label: 'Calorie balance', value: describeBalance(calories).value },
        { label: 'Recovery', value: describeRecovery(recovery).value },
    ];
    return (
        <View style={styles.banner}>
            {figures.map(({ label, value }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}, ${value}`}
                    style={styles.figure}
                >
                    <AppText variant="headline" color={colors.onDarkAccent}>
                        {value}
                    </AppText>
                    <AppText variant="label" color={colors.onDarkMuted}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xl,
        borderRadius: radii.card,
        backgroundColor: colors.dark,
    },
    figure: { flexGrow: 1, minWidth: '24%', alignItems: 'center' },
});
