/** The Tracker's contents for the last day of `dateRange`. */
import AddEntryButton from './AddEntryButton.js';
import CaloriesTile from './CaloriesTile.js';
import ConnectionBanner from './ConnectionBanner.js';
import DayHeader from './DayHeader.js';
import MetricTile from './MetricTile.js';
import QuickWaterRow from './QuickWaterRow.js';
import ScoreTiles from './ScoreTiles.js';
import TileRow from './TileRow.js';
import WeightTrendCard from './WeightTrendCard.js';

export default function TrackerDay({ health, dateRange, today, onDateChange }) {
    const date = dateRange.endDate;
    return (
        <>
            <DayHeader
                date={date}
                today={today}
                right={<AddEntryButton date={date} today={today} units={health.units} />}
                onChange={onDateChange}
            />
            <ConnectionBanner connection={health.connection} />
            <TileRow>
                <MetricTile metric="steps" health={health} date={date} />
                <MetricTile metric="sleepMin" health={health} date={date} />
            </TileRow>
            <TileRow>
                <CaloriesTile health={health} date={date} />
                <MetricTile metric="restingHr" health={health} date={date} />
            </TileRow>
            <TileRow>
                <MetricTile metric="workoutMin" health={health} date={date} />
                <MetricTile metric="waterMl" health={health} date={date} />
            </TileRow>
            <QuickWaterRow health={health} date={date} />
            <WeightTrendCard health={health} dateRange={dateRange} today={today} />
            <ScoreTiles health={health} date={date} />
        </>
    );
}
