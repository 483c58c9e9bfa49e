/** The Daily Wrap pane of the Progress tab: a day's summary, calorie balance and recovery. */
import { useState } from 'react';
import { getRangeEndingOn } from '../../backend/health/dateRanges.js';
import { BASELINE_DAY_COUNT } from '../../backend/health/getRecovery.js';
import HealthPane from '../components/3.1_Tracker/HealthPane.js';
import WrapDay from '../components/3.2_DailyWrap/WrapDay.js';
import useToday from '../hooks/useToday.js';

export default function DailyWrap() {
    const today = useToday();
    const [selectedDate, setSelectedDate] = useState(null);
    // The extra day covers yesterday's baseline while no date is selected.
    const dateRange = getRangeEndingOn(selectedDate ?? today, BASELINE_DAY_COUNT + 1);
    return (
        <HealthPane
            Contents={WrapDay}
            dateRange={dateRange}
            selectedDate={selectedDate}
            today={today}
            onDateChange={setSelectedDate}
        />
    );
}
