/** The latest weight in `dateRange` with its trend. It opens the weight history. */
import { useNavigation } from '@react-navigation/native';
import { listReadings } from '../../../backend/health/dailyValues.js';
import { countDays } from '../../../backend/health/dateRanges.js';
import formatDay from '../../helper/health/formatDay.js';
import { SOURCE_LABELS } from '../../helper/health/metricDisplay.js';
import joinLabels from '../../helper/joinLabels.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ChartHeading from './ChartHeading.js';
import MetricChart from './MetricChart.js';

const METRIC = 'weightKg';

export default function WeightTrendCard({ health, dateRange, today }) {
    const navigation = useNavigation();
    const readings = listReadings(health.days, METRIC, dateRange);
    const latest = readings.at(-1);
    return (
        <Card
            onPress={() =>
                navigation.navigate('MetricHistory', { metric: METRIC, date: dateRange.endDate })
            }
        >
            <ChartHeading
                metric={METRIC}
                label="Weight trend"
                value={latest?.value ?? null}
                note={
                    latest &&
                    joinLabels(SOURCE_LABELS[latest.source], formatDay(latest.date, today))
                }
                readings={readings}
                units={health.units}
            />
            {latest ? (
                <MetricChart
                    metric={METRIC}
                    readings={readings}
                    dateRange={dateRange}
                    today={today}
                    units={health.units}
                />
            ) : (
                <AppText variant="secondary">
                    No weigh-ins in these {countDays(dateRange)} days. Add an entry to start your
                    trend.
                </AppText>
            )}
        </Card>
    );
}
