/** The centered title and explanation of how a challenge ended. */
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';

export default function OutcomeText({ title, message }) {
    return (
        <View style={styles.outcome}>
            <AppText variant="title" role="heading" style={styles.centered}>
                {title}
            </AppText>
            <AppText variant="secondary" style={styles.centered}>
                {message}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    outcome: { gap: 2 },
    centered: { textAlign: 'center' },
});
