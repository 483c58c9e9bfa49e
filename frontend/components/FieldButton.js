/** Fills a FieldFrame whose value is chosen in a picker. Without `hasValue`, `text` is a prompt. */
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function FieldButton({ icon: Icon, text, hasValue, ...touchableProps }) {
    return (
        <Touchable isWide style={styles.button} {...touchableProps}>
            <AppText
                color={hasValue ? colors.text : colors.secondaryText}
                numberOfLines={1}
                style={styles.text}
            >
                {text}
            </AppText>
            <Icon size={20} color={colors.secondaryText} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14 },
    text: { flex: 1, fontSize: 16 },
});
