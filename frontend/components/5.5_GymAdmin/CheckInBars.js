/** One labelled bar for each day's check-in total. */
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import formatCount from '../../helper/formatCount.js';
import formatQuantity from '../../helper/formatQuantity.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export const CHART_HEIGHT = 140;
const MAX_BAR_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;

export default function CheckInBars({ totals, endsToday }) {
    const maxCount = Math.max(1, ...totals.map(({ count }) => count));

    function renderBar({ date, count }, index) {
        const isToday = endsToday && index === totals.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
        const dayName = isToday ? 'Today' : dayjs(date).format('dddd D MMMM');
        return (
            <View
                key={date}
                accessible
                role="img"
                aria-label={`${dayName}, ${formatQuantity(count, 'check-in')}`}
                style={styles.day}
            >
                <AppText variant="labelStrong" numberOfLines={1}>
                    {formatCount(count)}
                </AppText>
                <View style={[styles.bar, isToday && styles.todayBar, { height }]} />
                <AppText variant="tiny" color={isToday ? colors.action : colors.secondaryText}>
                    {dayjs(date).format('ddd')}
                </AppText>
            </View>
        );
    }

    return <View style={styles.chart}>{totals.map(renderBar)}</View>;
}

const styles = StyleSheet.create({
    chart: { minHeight: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
    day: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: { width: '66%', borderRadius: spacing.sm, backgroundColor: colors.sky },
    todayBar: { backgroundColor: colors.action },
});
