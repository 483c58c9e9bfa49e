/** The strip above a chat's messages while vanish mode is on. */
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function VanishBanner() {
    return (
        <AppText variant="label" color={colors.onDarkAccent} style={styles.banner}>
            New messages vanish once you have both left.
        </AppText>
    );
}

const styles = StyleSheet.create({
    banner: { padding: spacing.sm, textAlign: 'center', backgroundColor: colors.dark },
});
