/** The buttons on the member's own profile. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import Button from '../Button.js';

export default function OwnActions() {
    const navigation = useNavigation();
    return (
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
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
});
