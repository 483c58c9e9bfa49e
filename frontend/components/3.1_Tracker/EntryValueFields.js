/** An entry's value: hours and minutes for sleep, otherwise an amount and any choice of unit. */
import { StyleSheet, View } from 'react-native';
import { getUnit, UNIT_CHOICES } from '../../../backend/health/units.js';
import { METRIC_DISPLAY } from '../../helper/health/metricDisplay.js';
import { spacing } from '../../theme.js';
import FormField from '../FormField.js';
import SegmentedControl from '../SegmentedControl.js';

const HINTS = {
    kcalIn: 'The day’s total.',
    kcalOut: 'Resting plus active, for the whole day.',
    workoutMin: 'The day’s total.',
    waterMl: 'The day’s total.',
};

export default function EntryValueFields({ form, units }) {
    const { control, metric, save, selectUnit } = form;
    const sharedProps = {
        control,
        autoComplete: 'off',
        selectTextOnFocus: true,
        style: styles.field,
        onSubmitEditing: save,
    };
    if (metric === 'sleepMin') {
        return (
            <View style={styles.row}>
                <FormField
                    key="hours"
                    name="hours"
                    label="Hours"
                    suffix="h"
                    inputMode="decimal"
                    {...sharedProps}
                />
                <FormField
                    key="minutes"
                    name="minutes"
                    label="Minutes"
                    suffix="min"
                    inputMode="numeric"
                    {...sharedProps}
                />
            </View>
        );
    }
    const unit = getUnit(metric, units);
    const unitOptions = UNIT_CHOICES[metric]?.map((unitId) => ({
        value: unitId,
        label: getUnit(metric, { [metric]: unitId }).symbol,
    }));
    return (
        <View style={styles.row}>
            <FormField
                key="amount"
                name="amount"
                label={METRIC_DISPLAY[metric].label}
                suffix={unit.symbol}
                hint={HINTS[metric]}
                inputMode={unit.decimals > 0 ? 'decimal' : 'numeric'}
                {...sharedProps}
            />
            {unitOptions && (
                <SegmentedControl
                    label="Unit"
                    options={unitOptions}
                    value={units[metric]}
                    style={styles.units}
                    onChange={selectUnit}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    field: { flex: 1 },
    // Level with the field's box, under its label.
    units: { minWidth: 116, marginTop: 25 },
});
