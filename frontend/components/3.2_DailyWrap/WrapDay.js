/** The Daily Wrap's contents: `selectedDate`, or else yesterday, or today if yesterday is empty. */
import { useState } from 'react';
import getCalorieBalance from '../../../backend/health/getCalorieBalance.js';
import getRecovery from '../../../backend/health/getRecovery.js';
import { addDays } from '../../../functions/domain/time.js';
import DayHeader from '../3.1_Tracker/DayHeader.js';
import EntrySheet from '../3.1_Tracker/EntrySheet.js';
import MetricTile from '../3.1_Tracker/MetricTile.js';
import TileRow from '../3.1_Tracker/TileRow.js';
import BalanceCard from './BalanceCard.js';
import RecoveryCard from './RecoveryCard.js';
import WrapBanner from './WrapBanner.js';

export default function WrapDay({ health, selectedDate, today, onDateChange }) {
    const yesterday = addDays(today, -1);
    const date = selectedDate ?? (health.days[yesterday] ? yesterday : today);
    const [newEntry, setNewEntry] = useState(null);
    const calories = getCalorieBalance(health.days, date);
    const recovery = getRecovery(health.days, date);
    const addEntry = (metric) => setNewEntry({ metric, date, value: null });
    return (
        <>
            <DayHeader
                date={date}
                today={today}
                title={date === today ? 'Today so far' : undefined}
                onChange={onDateChange}
            />
            <WrapBanner calories={calories} recovery={recovery} health={health} date={date} />
            <BalanceCard calories={calories} onAdd={addEntry} />
            <RecoveryCard recovery={recovery} onAdd={addEntry} />
            <TileRow>
                <MetricTile metric="workoutMin" health={health} date={date} />
                <MetricTile metric="sleepMin" health={health} date={date} />
            </TileRow>
            <TileRow>
                <MetricTile metric="waterMl" health={health} date={date} />
                <MetricTile metric="weightKg" health={health} date={date} />
            </TileRow>
            {newEntry && (
                <EntrySheet
                    initial={newEntry}
                    units={health.units}
                    today={today}
                    onClose={() => setNewEntry(null)}
                />
            )}
        </>
    );
}
