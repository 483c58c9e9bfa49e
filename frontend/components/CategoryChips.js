/** An optional choice of one training category. Pressing the selected chip clears it. */
import { View } from 'react-native';
import { CATEGORY_LABELS } from '../../functions/domain/categories.js';
import AppText from './AppText.js';
import ChipRow from './ChipRow.js';

export const CATEGORY_OPTIONS = Object.entries(CATEGORY_LABELS).map(([value, label]) => ({
    value,
    label,
}));

export default function CategoryChips({ title, value, onChange }) {
    return (
        <View>
            <AppText variant="labelStrong">{title}</AppText>
            <ChipRow
                isWrapped
                label="Category"
                options={CATEGORY_OPTIONS}
                value={value}
                onChange={(category) => onChange(category === value ? null : category)}
            />
        </View>
    );
}
