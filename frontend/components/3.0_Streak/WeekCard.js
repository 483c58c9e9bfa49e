/** This week's days, with a check on each active one. */
import { StyleSheet, View } from 'react-native';
import { listWeekDates } from '../../helper/streakCalendar.js';
import { colors, spacing } from '../../theme.js';
import Card from '../Card.js';
import CheckIcon from '../CheckIcon.js';
import DayMark from './DayMark.js';
import WeekdayLabels from './WeekdayLabels.js';

export default function WeekCard({ activeDates, today }) {
    function renderDay(date) {
        const isActive = activeDates.includes(date);
        return (
            <DayMark key={date} date={date} today={today} isActive={isActive} style={styles.day}>
                {isActive && <CheckIcon size={18} color={colors.onAction} />}
            </DayMark>
        );
    }

    return (
        <Card role="group" aria-label="This week" style={styles.card}>
            <WeekdayLabels />
            <View style={styles.week}>{listWeekDates(today).map(renderDay)}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: 14, paddingHorizontal: spacing.sm },
    week: { flexDirection: 'row' },
    day: { width: 28, height: 28, borderWidth: 1.5, borderColor: colors.outline },
});
