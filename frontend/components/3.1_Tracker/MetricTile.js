/** One metric's value on `date`, marked synced or manual. It opens the metric's history. */
import { useNavigation } from '@react-navigation/native';
import { getReading } from '../../../backend/health/dailyValues.js';
import {
    formatValueParts,
    METRIC_DISPLAY,
    SOURCE_LABELS,
} from '../../helper/health/metricDisplay.js';
import StatTile from '../StatTile.js';

export default function MetricTile({ metric, health, date }) {
    const navigation = useNavigation();
    const { label, icon } = METRIC_DISPLAY[metric];
    const reading = getReading(health.days, date, metric);
    return (
        <StatTile
            icon={icon}
            label={label}
            {...formatValueParts(metric, reading?.value ?? null, health.units)}
            note={reading ? SOURCE_LABELS[reading.source] : 'No entry'}
            onPress={() => navigation.navigate('MetricHistory', { metric, date })}
        />
    );
}
