/** One dot per reading in a MetricChart, and a smoothed line through two or more. */
import { Circle, Polyline } from 'react-native-svg';
import { smoothReadings } from '../../../backend/health/trends.js';
import { colors } from '../../theme.js';

export default function TrendMarks({ readings, getX, getY }) {
    if (readings.length === 1) {
        const [{ date, value }] = readings;
        return <Circle cx={getX(date)} cy={getY(value)} r={4} fill={colors.action} />;
    }
    const points = smoothReadings(readings).map(
        ({ date, value }) => `${getX(date)},${getY(value)}`,
    );
    return (
        <>
            {readings.map(({ date, value }) => (
                <Circle key={date} cx={getX(date)} cy={getY(value)} r={2.5} fill={colors.skySoft} />
            ))}
            <Polyline
                points={points.join(' ')}
                fill="none"
                stroke={colors.action}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </>
    );
}
