/** A Gym Page's buttons: Check in or Check out, and Follow. Its owner gets Gym Admin. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkOut } from '../../../backend/gyms/checkInActions.js';
import { isolateText } from '../../helper/joinLabels.js';
import showError from '../../helper/showError.js';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';
import FollowButton from '../follows/FollowButton.js';
import Sheet from '../Sheet.js';
import CheckInForm from './CheckInForm.js';

export default function GymActions({ gym, isCheckedIn }) {
    const navigation = useNavigation();
    const { userId, user } = useSession();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const checkingOut = useMutation({ mutationFn: checkOut, onError: showError });

    if (gym.id === userId) {
        return <Button label="Gym Admin" onPress={() => navigation.navigate('GymAdmin')} />;
    }
    const checkInButtonProps = isCheckedIn
        ? {
              label: 'Check out',
              variant: 'neutral',
              isLoading: checkingOut.isPending,
              onPress: () => checkingOut.mutate(),
          }
        : { label: 'Check in', onPress: () => setIsSheetOpen(true) };
    return (
        <View style={styles.buttons}>
            {user.type !== 'gym' && <Button {...checkInButtonProps} style={styles.checkIn} />}
            <FollowButton member={gym} size="medium" variant="tinted" style={styles.follow} />
            <Sheet
                isOpen={isSheetOpen}
                title={`Check in at ${isolateText(gym.name)}`}
                onClose={() => setIsSheetOpen(false)}
            >
                <CheckInForm gym={gym} onDone={() => setIsSheetOpen(false)} />
            </Sheet>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    checkIn: { flex: 1 },
    follow: { minWidth: 128 },
});
