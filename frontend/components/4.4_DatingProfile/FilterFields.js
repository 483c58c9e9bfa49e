/** The filters that decide who sees whom: genders, ages, distance and the home gym. */
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { NEARBY_RADII_KM } from '../../../functions/domain/locationSchemas.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import FormField from '../FormField.js';
import SectionTitle from '../SectionTitle.js';
import SwitchRow from '../SwitchRow.js';
import ChoiceField from './ChoiceField.js';
import InterestedInField from './InterestedInField.js';

const DISTANCE_OPTIONS = NEARBY_RADII_KM.map((km) => ({ value: km, label: String(km) }));

export default function FilterFields({ control }) {
    const { profile } = useSession();
    const { value, onChange } = useController({ control, name: 'isHiddenFromGym' }).field;
    const ageFieldProps = { control, inputMode: 'numeric', style: styles.age };

    return (
        <>
            <SectionTitle>Who you meet</SectionTitle>
            <InterestedInField control={control} />
            <View style={styles.ages}>
                <FormField {...ageFieldProps} name="minAge" label="Youngest age" />
                <FormField {...ageFieldProps} name="maxAge" label="Oldest age" />
            </View>
            <ChoiceField
                control={control}
                name="maxKm"
                label="Distance in km"
                hint="Filters work both ways: you see each other only if each of you fits the other's."
                options={DISTANCE_OPTIONS}
            />
            <SwitchRow
                icon={EyeSlash}
                label="Hide me from my gym"
                description={
                    profile.homeGymId
                        ? 'Members who share your home gym never see your card, so you never match with them.'
                        : 'This hides you from no one until you choose a home gym in Edit profile.'
                }
                value={value}
                onChange={onChange}
            />
        </>
    );
}

const styles = StyleSheet.create({
    ages: { flexDirection: 'row', gap: spacing.md },
    age: { flex: 1 },
});
