/** Calories in and out on `date` in one tile. It opens the history of calories in. */
import { useNavigation } from '@react-navigation/native';
import { compact, uniq } from 'es-toolkit';
import { getReading } from '../../../backend/health/dailyValues.js';
import {
    formatNumber,
    METRIC_DISPLAY,
    MISSING_TEXT,
    SOURCE_LABELS,
} from '../../helper/health/metricDisplay.js';
import StatTile from '../StatTile.js';

export default function CaloriesTile({ health, date }) {
    const navigation = useNavigation();
    const readings = ['kcalIn', 'kcalOut'].map((metric) => getReading(health.days, date, metric));
    const [inText, outText] = readings.map((reading) =>
        reading ? formatNumber(reading.value) : MISSING_TEXT,
    );
    const sourceLabels = uniq(compact(readings).map(({ source }) => SOURCE_LABELS[source]));
    return (
        <StatTile
            icon={METRIC_DISPLAY.kcalOut.icon}
            label="Calories in / out"
            value={inText}
            unit={`/\u00A0${outText}`}
            note={sourceLabels.join(' / ') || 'No entry'}
            onPress={() => navigation.navigate('MetricHistory', { metric: 'kcalIn', date })}
        />
    );
}
