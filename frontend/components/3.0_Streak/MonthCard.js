/** A month of active days. Arrows step back as far as the member's first one. */
import dayjs from 'dayjs';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import formatQuantity from '../../helper/formatQuantity.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import MonthGrid from './MonthGrid.js';
import WeekdayLabels from './WeekdayLabels.js';

export default function MonthCard({ activeDates, today }) {
    const [monthsAgo, setMonthsAgo] = useState(0);
    const firstDay = dayjs(today).startOf('month').subtract(monthsAgo, 'month');
    const month = firstDay.format('YYYY-MM');
    const monthDates = activeDates.filter((date) => date.startsWith(month));
    const hasEarlierDates = activeDates.some((date) => date < `${month}-01`);

    return (
        <Card role="group" aria-label="Calendar" style={styles.card}>
            <View style={styles.header}>
                <View aria-live="polite" style={styles.title}>
                    <AppText variant="heading" role="heading" aria-level={2}>
                        {firstDay.format('MMMM YYYY')}
                    </AppText>
                    <AppText variant="label">
                        {formatQuantity(monthDates.length, 'active day')}
                    </AppText>
                </View>
                <IconButton
                    icon={ArrowLeft2}
                    iconSize={18}
                    label="Previous month"
                    disabled={!hasEarlierDates}
                    onPress={() => setMonthsAgo(monthsAgo + 1)}
                />
                <IconButton
                    icon={ArrowRight2}
                    iconSize={18}
                    label="Next month"
                    disabled={monthsAgo === 0}
                    onPress={() => setMonthsAgo(monthsAgo - 1)}
                />
            </View>
            <WeekdayLabels />
            <MonthGrid month={month} activeDates={monthDates} today={today} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { marginTop: spacing.xs, paddingHorizontal: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
    title: { flex: 1 },
});
