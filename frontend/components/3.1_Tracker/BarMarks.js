/** One bar per reading in a MetricChart. */
import { Rect } from 'react-native-svg';
import { colors } from '../../theme.js';

const BAR_WIDTH_RATIO = 0.66;
const MAX_CORNER_RADIUS = 6;

export default function BarMarks({ readings, dayWidth, getX, getY }) {
    const width = dayWidth * BAR_WIDTH_RATIO;
    return readings.map(({ date, value }) => (
        <Rect
            key={date}
            x={getX(date) - width / 2}
            y={getY(value)}
            width={width}
            height={getY(0) - getY(value)}
            rx={Math.min(width / 2, MAX_CORNER_RADIUS)}
            fill={colors.sky}
        />
    ));
}
