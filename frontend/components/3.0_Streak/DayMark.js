/** One day's circle: filled when the member posted, and outlined in blue for today. */
import dayjs from 'dayjs';
import { compact } from 'es-toolkit/array';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme.js';

function describeDay(date, today, isActive) {
    const status = isActive ? 'posted' : date <= today && 'no post';
    return compact([dayjs(date).format('dddd D MMMM'), date === today && 'today', status]).join(
        ', ',
    );
}

export default function DayMark({ date, today, isActive, style, children }) {
    return (
        <View
            accessible
            role="img"
            aria-label={describeDay(date, today, isActive)}
            style={styles.cell}
        >
            <View
                style={[
                    styles.circle,
                    style,
                    date === today && styles.today,
                    isActive && styles.active,
                ]}
            >
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    cell: { flex: 1, alignItems: 'center' },
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
    today: { borderWidth: 2, borderColor: colors.action },
    active: { borderColor: colors.action, backgroundColor: colors.action },
});
