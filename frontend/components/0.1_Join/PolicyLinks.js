/** Sign-up's links to the privacy page and to support. */
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Button from '../Button.js';

const LABELS_BY_ROUTE = { Privacy: 'Privacy policy', Support: 'Contact support' };

export default function PolicyLinks() {
    const navigation = useNavigation();
    return (
        <View style={styles.links}>
            {Object.entries(LABELS_BY_ROUTE).map(([routeName, label]) => (
                <Button
                    key={routeName}
                    label={label}
                    variant="muted"
                    size="small"
                    onPress={() => navigation.navigate(routeName)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
