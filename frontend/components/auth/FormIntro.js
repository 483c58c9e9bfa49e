/** The large title and the sentence that open a sign-up or sign-in step. */
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';

export default function FormIntro({ title, message }) {
    return (
        <View style={styles.intro}>
            <AppText variant="headline" role="heading">
                {title}
            </AppText>
            {Boolean(message) && <AppText color={colors.secondaryText}>{message}</AppText>}
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { gap: spacing.xs },
});
