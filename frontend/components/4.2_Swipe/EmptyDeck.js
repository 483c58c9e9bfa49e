/** What the card area shows after every eligible card has been swiped. */
import { useNavigation } from '@react-navigation/native';
import Radar2 from 'iconsax-react-nativejs/dist/esm/Radar2';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import Button from '../Button.js';
import EmptyState from '../EmptyState.js';

export default function EmptyDeck({ onRefresh }) {
    const navigation = useNavigation();

    return (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
            <EmptyState
                icon={Radar2}
                message="No one new nearby — widen your range."
                actionLabel="Change my range"
                style={styles.state}
                onAction={() => navigation.navigate('DatingProfile')}
            />
            <Button label="Check again" variant="plain" onPress={onRefresh} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: radii.post, backgroundColor: colors.surface },
    content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
    state: { flexGrow: 0, padding: spacing.xs },
});
