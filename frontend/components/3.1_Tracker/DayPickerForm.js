/** The contents of the sheet that jumps to a day. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_ENTRY_DATE, entryDateSchema } from '../../../backend/health/entrySchemas.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';
import DateField from '../DateField.js';

export default function DayPickerForm({ initialDate, today, onSelect }) {
    const [date, setDate] = useState(initialDate);
    const error = entryDateSchema.safeParse(date).error?.issues[0].message;
    return (
        <>
            <DateField
                label="Date"
                value={date}
                error={error}
                minimumDate={EARLIEST_ENTRY_DATE}
                maximumDate={today}
                onChange={setDate}
            />
            <View style={styles.actions}>
                <Button
                    label="Today"
                    variant="tinted"
                    size="large"
                    style={styles.action}
                    onPress={() => onSelect(today)}
                />
                <Button
                    label="Show day"
                    size="large"
                    disabled={Boolean(error)}
                    style={styles.action}
                    onPress={() => onSelect(date)}
                />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.md },
    action: { flex: 1 },
});
