/** The buttons on the member's own profile. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import useSession from '../../hooks/useSession.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';

const ROLE_LINKS = {
    gym: { label: 'Gym Admin', routeName: 'GymAdmin' },
    trainer: { label: 'Trainer profile', routeName: 'TrainerEditor' },
};

export default function OwnActions() {
    const navigation = useNavigation();
    const roleLink = ROLE_LINKS[useSession().profile.type];
    return (
        <View style={styles.actions}>
            <View style={styles.buttons}>
                <Button
                    label="Edit profile"
                    variant="tinted"
                    style={styles.button}
                    onPress={() => navigation.navigate('EditProfile')}
                />
                <Button
                    label="Saved"
                    variant="tinted"
                    style={styles.button}
                    onPress={() => navigation.navigate('Saved')}
                />
            </View>
            {roleLink && (
                <Button
                    label={roleLink.label}
                    variant="tinted"
                    onPress={() => navigation.navigate(roleLink.routeName)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { gap: spacing.md },
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
});
