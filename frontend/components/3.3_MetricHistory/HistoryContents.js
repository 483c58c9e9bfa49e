/** One metric over `dateRange`: its average and chart, then its entries, newest first. */
import { meanBy } from 'es-toolkit';
import { useState } from 'react';
import { listReadings } from '../../../backend/health/dailyValues.js';
import formatQuantity from '../../helper/formatQuantity.js';
import formatDay from '../../helper/health/formatDay.js';
import { formatValue, METRIC_DISPLAY, SOURCE_LABELS } from '../../helper/health/metricDisplay.js';
import ChartHeading from '../3.1_Tracker/ChartHeading.js';
import EntrySheet from '../3.1_Tracker/EntrySheet.js';
import MetricChart from '../3.1_Tracker/MetricChart.js';
import Button from '../Button.js';
import Card from '../Card.js';
import EmptyState from '../EmptyState.js';
import LinkRow from '../LinkRow.js';
import SectionTitle from '../SectionTitle.js';

const PAGE_SIZE = 30;

export default function HistoryContents({ health, dateRange, metric, today }) {
    const [openEntry, setOpenEntry] = useState(null);
    const [rowCount, setRowCount] = useState(PAGE_SIZE);
    const { units } = health;
    const readings = listReadings(health.days, metric, dateRange);
    const rows = readings.slice(-rowCount).reverse();

    function addEntry() {
        setOpenEntry({ metric, date: dateRange.endDate, value: null });
    }

    // A synced value is not edited; a new manual entry overrides it.
    function openReading({ date, source, value, syncedValue }) {
        setOpenEntry({ metric, date, syncedValue, value: source === 'manual' ? value : null });
    }

    return (
        <>
            {readings.length === 0 ? (
                <EmptyState
                    icon={METRIC_DISPLAY[metric].icon}
                    message="Nothing recorded in this period."
                    actionLabel="Add entry"
                    onAction={addEntry}
                />
            ) : (
                <>
                    <Card>
                        <ChartHeading
                            metric={metric}
                            label="Average"
                            value={meanBy(readings, (reading) => reading.value)}
                            note={`${formatQuantity(readings.length, 'day')} recorded`}
                            readings={readings}
                            units={units}
                        />
                        <MetricChart
                            metric={metric}
                            readings={readings}
                            dateRange={dateRange}
                            today={today}
                            units={units}
                        />
                    </Card>
                    <SectionTitle
                        right={
                            <Button
                                label="Add entry"
                                variant="tinted"
                                size="small"
                                onPress={addEntry}
                            />
                        }
                    >
                        Entries
                    </SectionTitle>
                </>
            )}
            {rows.map((reading) => (
                <LinkRow
                    key={reading.date}
                    label={formatDay(reading.date, today)}
                    description={SOURCE_LABELS[reading.source]}
                    value={formatValue(metric, reading.value, units)}
                    onPress={() => openReading(reading)}
                />
            ))}
            {readings.length > rowCount && (
                <Button
                    label="Show earlier"
                    variant="plain"
                    onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                />
            )}
            {openEntry && (
                <EntrySheet
                    initial={openEntry}
                    units={units}
                    today={today}
                    onClose={() => setOpenEntry(null)}
                />
            )}
        </>
    );
}
