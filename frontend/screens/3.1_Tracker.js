/** The Tracker pane of the Progress tab: a day's private health numbers and the weight trend. */
import { useState } from 'react';
import { getRangeEndingOn } from '../../backend/health/dateRanges.js';
import HealthPane from '../components/3.1_Tracker/HealthPane.js';
import TrackerDay from '../components/3.1_Tracker/TrackerDay.js';
import useToday from '../hooks/useToday.js';

const TREND_DAY_COUNT = 30;

export default function Tracker() {
    const today = useToday();
    // Null follows today across midnight.
    const [pastDate, setPastDate] = useState(null);
    return (
        <HealthPane
            Contents={TrackerDay}
            dateRange={getRangeEndingOn(pastDate ?? today, TREND_DAY_COUNT)}
            today={today}
            onDateChange={(date) => setPastDate(date === today ? null : date)}
        />
    );
}
