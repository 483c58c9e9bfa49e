/** The form field `interestedIn`: one or more genders. */
import { xor } from 'es-toolkit/array';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { GENDER_OPTIONS } from '../../helper/dating/datingLabels.js';
import Chip from '../Chip.js';
import FieldGroup from './FieldGroup.js';

const LABEL = 'Interested in';

export default function InterestedInField({ control }) {
    const {
        field: { value: genders, onChange },
        fieldState: { error },
    } = useController({ control, name: 'interestedIn' });

    return (
        <FieldGroup label={LABEL} error={error?.message}>
            <View role="group" aria-label={LABEL} style={styles.chips}>
                {GENDER_OPTIONS.map(({ value, pluralLabel }) => (
                    <Chip
                        key={value}
                        role="checkbox"
                        label={pluralLabel}
                        isSelected={genders.includes(value)}
                        onPress={() => onChange(xor(genders, [value]))}
                    />
                ))}
            </View>
        </FieldGroup>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
