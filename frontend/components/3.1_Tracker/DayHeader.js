/** The day that a health screen shows, with controls to step or jump to another. */
import ArrowLeft2 from 'iconsax-react-nativejs/dist/esm/ArrowLeft2';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import Lock from 'iconsax-react-nativejs/dist/esm/Lock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EARLIEST_ENTRY_DATE } from '../../../backend/health/entrySchemas.js';
import { addDays } from '../../../functions/domain/time.js';
import formatDay from '../../helper/health/formatDay.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';
import Touchable from '../Touchable.js';
import DayPickerForm from './DayPickerForm.js';

const ARROW_SIZE = 20;

export default function DayHeader({
    date,
    today,
    title = formatDay(date, today),
    onChange,
    right,
}) {
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    return (
        <View style={styles.header}>
            <Touchable
                isWide
                label={`${title}, choose a day`}
                style={styles.titles}
                onPress={() => setIsPickerOpen(true)}
            >
                <AppText variant="title">{title}</AppText>
                <View style={styles.privacy}>
                    <Lock size={14} color={colors.secondaryText} />
                    <AppText variant="label" style={styles.titles}>
                        Only on this phone
                    </AppText>
                </View>
            </Touchable>
            <IconButton
                icon={ArrowLeft2}
                iconSize={ARROW_SIZE}
                label="Previous day"
                disabled={date <= EARLIEST_ENTRY_DATE}
                onPress={() => onChange(addDays(date, -1))}
            />
            <IconButton
                icon={ArrowRight2}
                iconSize={ARROW_SIZE}
                label="Next day"
                disabled={date >= today}
                onPress={() => onChange(addDays(date, 1))}
            />
            {right}
            <Sheet
                isOpen={isPickerOpen}
                title="Choose a day"
                onClose={() => setIsPickerOpen(false)}
            >
                <DayPickerForm
                    initialDate={date}
                    today={today}
                    onSelect={(selectedDate) => {
                        setIsPickerOpen(false);
                        onChange(selectedDate);
                    }}
                />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center' },
    titles: { flex: 1 },
    privacy: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
