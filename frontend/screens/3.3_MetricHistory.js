/** A metric's chart and entries over a week, month, quarter or year that ends on the route's date. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { getRangeEndingOn } from '../../backend/health/dateRanges.js';
import { entryDateSchema } from '../../backend/health/entrySchemas.js';
import { METRICS } from '../../backend/health/metrics.js';
import HealthPane from '../components/3.1_Tracker/HealthPane.js';
import HistoryContents from '../components/3.3_MetricHistory/HistoryContents.js';
import Button from '../components/Button.js';
import Screen from '../components/Screen.js';
import ScreenHeader from '../components/ScreenHeader.js';
import SegmentedControl from '../components/SegmentedControl.js';
import { METRIC_DISPLAY } from '../helper/health/metricDisplay.js';
import useToday from '../hooks/useToday.js';
import { spacing } from '../theme.js';

const PERIODS = [
    { value: 7, label: 'Week' },
    { value: 30, label: 'Month' },
    { value: 90, label: '3 months' },
    { value: 365, label: 'Year' },
];
const DEFAULT_DAY_COUNT = 30;
// These two share one Tracker tile, so each history links to the other.
const PAIRED_METRICS = { kcalIn: 'kcalOut', kcalOut: 'kcalIn' };

export default function MetricHistory({ navigation, route: { params } }) {
    const today = useToday();
    const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
    const metric = METRICS.includes(params.metric) ? params.metric : 'weightKg';
    const endDate = entryDateSchema.safeParse(params.date).data ?? today;
    const pairedMetric = PAIRED_METRICS[metric];
    return (
        <Screen>
            <ScreenHeader
                title={METRIC_DISPLAY[metric].label}
                right={
                    pairedMetric && (
                        <Button
                            label={METRIC_DISPLAY[pairedMetric].label}
                            variant="plain"
                            size="small"
                            onPress={() => navigation.setParams({ metric: pairedMetric })}
                        />
                    )
                }
            />
            <SegmentedControl
                label="Period"
                options={PERIODS}
                value={dayCount}
                style={styles.periods}
                onChange={setDayCount}
            />
            <HealthPane
                Contents={HistoryContents}
                dateRange={getRangeEndingOn(endDate, dayCount)}
                metric={metric}
                today={today}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    periods: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});
