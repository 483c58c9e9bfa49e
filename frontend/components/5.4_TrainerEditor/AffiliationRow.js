/** A linked gym in the Trainer Profile Editor. */
import { useQuery } from '@tanstack/react-query';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import { StyleSheet, View } from 'react-native';
import { getGymQuery } from '../../../backend/gyms/gymQueries.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import CloseIcon from '../CloseIcon.js';
import IconButton from '../IconButton.js';

export default function AffiliationRow({ gymId, onRemove }) {
    const { data: gym } = useQuery(getGymQuery(gymId));
    const name = gym === null ? 'Unavailable gym' : (gym?.name ?? 'Linked gym');
    return (
        <Card style={styles.row}>
            <Location size={22} color={colors.action} />
            <View style={styles.labels}>
                <AppText variant="bodyMedium" numberOfLines={1}>
                    {name}
                </AppText>
                {gym && (
                    <AppText variant="caption" numberOfLines={1}>
                        {gym.address}
                    </AppText>
                )}
            </View>
            <IconButton
                icon={CloseIcon}
                iconSize={18}
                label={`Unlink ${name}`}
                color={colors.secondaryText}
                onPress={onRemove}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingVertical: spacing.sm,
        paddingRight: spacing.xs,
    },
    labels: { flex: 1 },
});
