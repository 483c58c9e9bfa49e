/** The buttons on the member's own profile. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getMemberPath } from '../../../functions/domain/paths.js';
import copyLink from '../../helper/copyLink.js';
import { spacing } from '../../theme.js';
import Button from '../Button.js';

export default function OwnActions({ profile }) {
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
                label="Copy link"
                variant="tinted"
                style={styles.button}
                onPress={() => copyLink(getMemberPath(profile))}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
});
