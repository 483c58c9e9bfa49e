/** The form field `affiliationGymIds`: the linked gyms, and a picker that adds one. */
import { union, without } from 'es-toolkit/array';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MAX_AFFILIATIONS } from '../../../functions/domain/trainerSchemas.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import FormError from '../FormError.js';
import GymPicker from '../pickers/GymPicker.js';
import SectionTitle from '../SectionTitle.js';
import AffiliationRow from './AffiliationRow.js';

export default function AffiliationsField({ control }) {
    const {
        field: { value: gymIds, onChange },
        fieldState: { error },
    } = useController({ control, name: 'affiliationGymIds' });
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    return (
        <View style={styles.field}>
            <SectionTitle
                right={
                    <AppText variant="label">{`${gymIds.length} of ${MAX_AFFILIATIONS}`}</AppText>
                }
            >
                Gyms you coach at
            </SectionTitle>
            {gymIds.map((gymId) => (
                <AffiliationRow
                    key={gymId}
                    gymId={gymId}
                    onRemove={() => onChange(without(gymIds, gymId))}
                />
            ))}
            <FormError message={error?.message} />
            {gymIds.length < MAX_AFFILIATIONS && (
                <Button
                    icon={Add}
                    label="Link a gym"
                    variant="tinted"
                    onPress={() => setIsPickerOpen(true)}
                />
            )}
            <GymPicker
                isOpen={isPickerOpen}
                title="Link a gym"
                onSelect={(gym) => onChange(union(gymIds, [gym.id]))}
                onClose={() => setIsPickerOpen(false)}
            />
        </View>
    );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
