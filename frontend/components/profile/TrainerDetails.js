/** A trainer's specialties and linked gyms, under their bio. */
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme.js';
import Tag from '../Tag.js';
import AffiliationLink from './AffiliationLink.js';

export default function TrainerDetails({ profile: { specialties = [], affiliationGymIds = [] } }) {
    return (
        <>
            {specialties.length > 0 && (
                <View
                    role="group"
                    aria-label="Specialties"
                    style={[styles.row, styles.specialties]}
                >
                    {specialties.map((specialty) => (
                        <Tag key={specialty} label={specialty} />
                    ))}
                </View>
            )}
            {affiliationGymIds.length > 0 && (
                <View style={[styles.row, styles.gyms]}>
                    {affiliationGymIds.map((gymId) => (
                        <AffiliationLink key={gymId} gymId={gymId} />
                    ))}
                </View>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    specialties: { gap: 6, marginTop: spacing.sm },
    gyms: { minHeight: sizes.touchTarget, columnGap: spacing.lg, marginBottom: -spacing.md },
});
