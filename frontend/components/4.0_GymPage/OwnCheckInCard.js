/** The member's open check-in at this gym, with Edit and "Needs a spot". */
import { useMutation } from '@tanstack/react-query';
import dayjs from 'dayjs';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import LocationTick from 'iconsax-react-nativejs/dist/esm/LocationTick';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { setSpotRequested } from '../../../backend/gyms/checkInActions.js';
import { CATEGORY_LABELS } from '../../../functions/domain/categories.js';
import { CHECK_IN_DURATION_MS, isSpotRequested } from '../../../functions/domain/checkIns.js';
import joinLabels from '../../helper/joinLabels.js';
import showError from '../../helper/showError.js';
import useNow from '../../hooks/useNow.js';
import useSession from '../../hooks/useSession.js';
import { colors, radii, sizes, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import DiscoveryBanner from '../DiscoveryBanner.js';
import IconButton from '../IconButton.js';
import Sheet from '../Sheet.js';
import SwitchRow from '../SwitchRow.js';
import CheckInForm from './CheckInForm.js';

const formatTime = (timestamp) => dayjs(timestamp).format('HH:mm');

export default function OwnCheckInCard({ gym, checkIn }) {
    const { user } = useSession();
    const [isEditing, setIsEditing] = useState(false);
    const needsSpot = isSpotRequested(checkIn, useNow());
    const spotMutation = useMutation({ mutationFn: setSpotRequested, onError: showError });
    const { category, isFriendsOnly, at, spotExpiresAt } = checkIn;

    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <LocationTick size={sizes.icon} variant="Bold" color={colors.success} />
                <View style={styles.labels}>
                    <AppText variant="name">You&apos;re checked in</AppText>
                    <AppText variant="label">
                        {joinLabels(
                            CATEGORY_LABELS[category],
                            isFriendsOnly && 'Friends only',
                            `Until ${formatTime(at + CHECK_IN_DURATION_MS)}`,
                        )}
                    </AppText>
                </View>
                <IconButton
                    icon={Edit2}
                    iconSize={20}
                    label="Edit check-in"
                    onPress={() => setIsEditing(true)}
                />
            </View>
            <DiscoveryBanner message="Discovery is off, so nobody sees you here or in Nearby." />
            {user.discoverable && (
                <SwitchRow
                    label="Needs a spot"
                    description={
                        needsSpot
                            ? `Showing until ${formatTime(spotExpiresAt)}.`
                            : 'Alerts people here. Lasts 15 minutes.'
                    }
                    value={spotMutation.isPending ? spotMutation.variables : needsSpot}
                    style={styles.spotRow}
                    onChange={spotMutation.mutate}
                />
            )}
            <Sheet isOpen={isEditing} title="Edit check-in" onClose={() => setIsEditing(false)}>
                <CheckInForm gym={gym} checkIn={checkIn} onDone={() => setIsEditing(false)} />
            </Sheet>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 6, padding: spacing.sm, backgroundColor: colors.successTint },
    summary: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingLeft: spacing.sm,
    },
    labels: { flex: 1 },
    spotRow: {
        paddingVertical: spacing.sm,
        paddingHorizontal: 12,
        borderRadius: radii.bubble,
        backgroundColor: colors.background,
    },
});
