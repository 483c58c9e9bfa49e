/** A metric's readings over `dateRange`: bars for daily totals, dots and a smoothed line for levels. */
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { countDays, getDayIndex } from '../../../backend/health/dateRanges.js';
import { getUnit } from '../../../backend/health/units.js';
import formatQuantity from '../../helper/formatQuantity.js';
import formatDay from '../../helper/health/formatDay.js';
import getAxisTicks from '../../helper/health/getAxisTicks.js';
import { formatNumber, formatValue, METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import useContentWidth from '../../hooks/useContentWidth.js';
import { colors, fonts, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import BarMarks from './BarMarks.js';
import TrendMarks from './TrendMarks.js';

const HEIGHT = 132;
const PLOT_PADDING = 8;
const TICK_FONT_SIZE = 11;
const TICK_CHARACTER_WIDTH = 6.5;

function describeChart(metric, readings, units) {
    const count = formatQuantity(readings.length, 'reading');
    const latest = formatValue(metric, readings.at(-1).value, units);
    return `${METRIC_DISPLAY[metric].label} chart, ${count}, latest ${latest}`;
}

/** `readings` must not be empty. The chart fills a Card that spans the screen's gutters. */
export default function MetricChart({ metric, readings, dateRange, today, units }) {
    const width = useContentWidth() - 2 * (spacing.gutter + spacing.lg);
    const { factor } = getUnit(metric, units);
    const hasBars = METRIC_DISPLAY[metric].chartType === 'bars';
    const Marks = hasBars ? BarMarks : TrendMarks;

    const amounts = readings.map(({ value }) => value / factor);
    const ticks = getAxisTicks(hasBars ? 0 : Math.min(...amounts), Math.max(...amounts));
    const axisWidth = formatNumber(ticks.at(-1)).length * TICK_CHARACTER_WIDTH + PLOT_PADDING;
    const dayWidth = (width - axisWidth - spacing.xs) / countDays(dateRange);
    const unitHeight = (HEIGHT - 2 * PLOT_PADDING) / (ticks.at(-1) - ticks[0]);
    const getX = (date) => axisWidth + (getDayIndex(dateRange, date) + 0.5) * dayWidth;
    const getY = (value) => HEIGHT - PLOT_PADDING - (value / factor - ticks[0]) * unitHeight;

    return (
        <View accessible role="img" aria-label={describeChart(metric, readings, units)}>
            <Svg width={width} height={HEIGHT}>
                {ticks.map((tick) => (
                    <G key={tick} transform={`translate(0 ${getY(tick * factor)})`}>
                        <Line x1={axisWidth} x2={width} stroke={colors.hairline} />
                        <Text
                            y={4}
                            fontFamily={fonts.medium}
                            fontSize={TICK_FONT_SIZE}
                            fill={colors.secondaryText}
                        >
                            {formatNumber(tick)}
                        </Text>
                    </G>
                ))}
                <Marks readings={readings} dayWidth={dayWidth} getX={getX} getY={getY} />
            </Svg>
            <View style={styles.dates}>
                <AppText variant="tiny">{dayjs(dateRange.startDate).format('D MMM YYYY')}</AppText>
                <AppText variant="tiny">{formatDay(dateRange.endDate, today)}</AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dates: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
