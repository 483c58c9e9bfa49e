/** A link to a gym that a trainer coaches at. A gym that is hidden from the viewer is left out. */
import { useQuery } from '@tanstack/react-query';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { StyleSheet } from 'react-native';
import { getGymQuery } from '../../../backend/gyms/gymQueries.js';
import useOpenMember from '../../hooks/useOpenMember.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function AffiliationLink({ gymId }) {
    const openMember = useOpenMember();
    const { data: gym } = useQuery(getGymQuery(gymId));
    if (!gym) return null;
    return (
        <Touchable
            role="link"
            label={`Coaches at ${gym.name}`}
            style={styles.link}
            onPress={() => openMember({ id: gymId, type: 'gym' })}
        >
            <Location size={16} variant="Bold" color={colors.action} />
            <AppText variant="link" numberOfLines={1} style={styles.name}>
                {gym.name}
            </AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    link: { maxWidth: '100%', flexDirection: 'row', gap: spacing.xs },
    name: { flexShrink: 1 },
});
