/** The contents of the check-in sheet. With an open `checkIn` it edits that one. */
import { useMutation } from '@tanstack/react-query';
import LocationSlash from 'iconsax-react-nativejs/dist/esm/LocationSlash';
import People from 'iconsax-react-nativejs/dist/esm/People';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkInAtGym, editCheckIn } from '../../../backend/gyms/checkInActions.js';
import { getCheckInHistoryQuery } from '../../../backend/gyms/checkInQueries.js';
import { CHECK_IN_RADIUS_M } from '../../../functions/domain/checkIns.js';
import describeError from '../../helper/describeError.js';
import openSystemSettings from '../../helper/openSystemSettings.js';
import playHaptic from '../../helper/playHaptic.js';
import usePagedList from '../../hooks/usePagedList.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Banner from '../Banner.js';
import Button from '../Button.js';
import CategoryChips from '../CategoryChips.js';
import DiscoveryBanner from '../DiscoveryBanner.js';
import FormError from '../FormError.js';
import SwitchRow from '../SwitchRow.js';

const DENIED_MESSAGE = `Location is off. Liftfolk needs it to confirm that you're within ${CHECK_IN_RADIUS_M} m of the gym.`;

export default function CheckInForm({ gym, checkIn, onDone }) {
    const { userId, profile } = useSession();
    const [latestCheckIn] = usePagedList(getCheckInHistoryQuery(userId, 1)).items;
    const [category, setCategory] = useState(checkIn?.category ?? null);
    const [friendsOnlyChoice, setFriendsOnlyChoice] = useState(checkIn?.isFriendsOnly);
    const isFriendsOnly = friendsOnlyChoice ?? latestCheckIn?.isFriendsOnly ?? profile.isPrivate;
    const { mutate, isPending, error } = useMutation({
        mutationFn: (details) =>
            checkIn ? editCheckIn(details) : checkInAtGym(gym, details).then(playHaptic),
        onSuccess: onDone,
    });
    const isDenied = error?.code === 'permission-denied';

    return (
        <View style={styles.form}>
            <CategoryChips
                title="What are you training? (optional)"
                value={category}
                onChange={setCategory}
            />
            <SwitchRow
                icon={People}
                label="Friends only"
                description="Show this only to people you follow who follow you back."
                value={isFriendsOnly}
                onChange={setFriendsOnlyChoice}
            />
            <DiscoveryBanner message="Discovery is off, so nobody will see your check-in or find you in Nearby." />
            {isDenied && (
                <Banner
                    variant="danger"
                    icon={LocationSlash}
                    message={DENIED_MESSAGE}
                    actionLabel="Settings"
                    onAction={openSystemSettings}
                />
            )}
            {error && !isDenied && <FormError message={describeError(error)} />}
            <Button
                label={checkIn ? 'Save' : 'Check in'}
                size="large"
                isLoading={isPending}
                onPress={() => mutate({ category, isFriendsOnly })}
            />
            {!checkIn && (
                <AppText variant="caption" aria-live="polite" style={styles.note}>
                    {isPending
                        ? "Checking that you're at the gym…"
                        : 'Ends by itself after 2 hours.'}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ form: { gap: spacing.md }, note: { textAlign: 'center' } });
