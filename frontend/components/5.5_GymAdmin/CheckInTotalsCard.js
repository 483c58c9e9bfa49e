/** A gym's check-in totals for seven days, with buttons that step between weeks. */
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { sumBy } from 'es-toolkit/math';
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCheckInTotalsQuery } from '../../../backend/gyms/checkInQueries.js';
import formatCount from '../../helper/formatCount.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import IconButton from '../IconButton.js';
import QueryState from '../QueryState.js';
import Skeleton from '../Skeleton.js';
import Stat from '../Stat.js';
import CheckInBars, { CHART_HEIGHT } from './CheckInBars.js';

const formatDay = (date) => dayjs(date).format('D MMM');

export default function CheckInTotalsCard() {
    const [weeksAgo, setWeeksAgo] = useState(0);
    const query = useQuery(getCheckInTotalsQuery(weeksAgo));
    const totals = query.data;

    return (
        <Card role="region" aria-label="Check-ins by day">
            <View style={styles.heading}>
                <Stat
                    icon={LocationTick}
                    label="Check-ins"
                    value={totals ? formatCount(sumBy(totals, ({ count }) => count)) : '—'}
                    note={
                        totals && `${formatDay(totals[0].date)} – ${formatDay(totals.at(-1).date)}`
                    }
                    style={styles.total}
                />
                <IconButton
                    icon={ArrowLeft2}
                    iconSize={18}
                    label="Previous week"
                    onPress={() => setWeeksAgo(weeksAgo + 1)}
                />
                <IconButton
                    icon={ArrowRight2}
                    iconSize={18}
                    label="Next week"
                    disabled={weeksAgo === 0}
                    onPress={() => setWeeksAgo(weeksAgo - 1)}
                />
            </View>
            {totals ? (
                <CheckInBars totals={totals} endsToday={weeksAgo === 0} />
            ) : (
                <QueryState query={query} skeleton={<Skeleton style={styles.skeleton} />} />
            )}
            <AppText variant="caption">Totals include members with discovery off.</AppText>
        </Card>
    );
}

const styles = StyleSheet.create({
    heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
    total: { flex: 1 },
    skeleton: { height: CHART_HEIGHT },
});
