/** The form fields `specialties`, chosen from chips, and `newSpecialty`, which adds a typed one. */
import { unionBy, uniqBy, xorBy } from 'es-toolkit/array';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
    getSpecialtyKey,
    MAX_SPECIALTIES,
    specialtySchema,
} from '../../../functions/domain/trainerSchemas.js';
import showToast from '../../helper/showToast.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import Chip from '../Chip.js';
import FormError from '../FormError.js';
import FormField from '../FormField.js';
import SectionTitle from '../SectionTitle.js';

const SUGGESTED_SPECIALTIES = [
    'Strength',
    'Powerlifting',
    'Olympic lifting',
    'Bodybuilding',
    'Crossfit',
    'Conditioning',
    'Mobility',
    'Nutrition',
    'Beginners',
    'Rehab',
];

export default function SpecialtiesField({ form }) {
    const { control } = form;
    const {
        field: { value: specialties, onChange },
        fieldState: { error },
    } = useController({ control, name: 'specialties' });
    const options = uniqBy([...SUGGESTED_SPECIALTIES, ...specialties], getSpecialtyKey);
    const selectedKeys = specialties.map(getSpecialtyKey);

    function changeSpecialties(nextSpecialties) {
        const isWithinLimit = nextSpecialties.length <= MAX_SPECIALTIES;
        if (isWithinLimit) onChange(nextSpecialties);
        else showToast(`Choose up to ${MAX_SPECIALTIES} specialties.`);
        return isWithinLimit;
    }

    function addTypedSpecialty() {
        const result = specialtySchema.safeParse(form.getValues('newSpecialty'));
        if (!result.success) {
            form.setError('newSpecialty', { message: result.error.issues[0].message });
        } else if (changeSpecialties(unionBy(specialties, [result.data], getSpecialtyKey))) {
            form.resetField('newSpecialty');
        }
    }

    return (
        <View style={styles.field}>
            <SectionTitle
                right={
                    <AppText variant="label">{`${specialties.length} of ${MAX_SPECIALTIES}`}</AppText>
                }
            >
                Specialties
            </SectionTitle>
            <View role="group" aria-label="Specialties" style={styles.chips}>
                {options.map((specialty) => (
                    <Chip
                        key={specialty}
                        role="checkbox"
                        label={specialty}
                        isSelected={selectedKeys.includes(getSpecialtyKey(specialty))}
                        onPress={() =>
                            changeSpecialties(xorBy(specialties, [specialty], getSpecialtyKey))
                        }
                    />
                ))}
            </View>
            <FormError message={error?.message} />
            <FormField
                control={control}
                name="newSpecialty"
                label="Add your own"
                returnKeyType="done"
                right={
                    <Button
                        label="Add"
                        accessibilityLabel="Add specialty"
                        variant="plain"
                        size="small"
                        onPress={addTypedSpecialty}
                    />
                }
                onSubmitEditing={addTypedSpecialty}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
