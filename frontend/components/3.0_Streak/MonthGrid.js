/** The numbered days of `month`, a row for each week. */
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { listMonthWeeks } from '../../helper/streakCalendar.js';
import { colors } from '../../theme.js';
import AppText from '../AppText.js';
import DayMark from './DayMark.js';

export default function MonthGrid({ month, activeDates, today }) {
    function renderDay(date) {
        if (!date.startsWith(month)) return <View key={date} style={styles.blank} />;
        const isActive = activeDates.includes(date);
        return (
            <DayMark key={date} date={date} today={today} isActive={isActive} style={styles.day}>
                <AppText
                    variant={date > today ? 'label' : 'labelStrong'}
                    color={isActive ? colors.onAction : undefined}
                    maxFontSizeMultiplier={1.4}
                >
                    {dayjs(date).date()}
                </AppText>
            </DayMark>
        );
    }

    return listMonthWeeks(month).map((week) => (
        <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
        </View>
    ));
}

const styles = StyleSheet.create({
    week: { flexDirection: 'row' },
    blank: { flex: 1 },
    day: { width: 32, height: 32 },
});
