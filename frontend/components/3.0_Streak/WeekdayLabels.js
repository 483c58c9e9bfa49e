/** The initials above a row of days. Each day has its own accessible name. */
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText.js';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export default function WeekdayLabels() {
    return (
        <View aria-hidden style={styles.row}>
            {WEEKDAY_INITIALS.map((initial, index) => (
                <AppText key={index} variant="label" style={styles.initial}>
                    {initial}
                </AppText>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    initial: { flex: 1, textAlign: 'center' },
});
