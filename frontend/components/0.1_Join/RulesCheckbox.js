/** The form field `acceptsRules`, with a link to the rules themselves. */
import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import CheckIcon from '../CheckIcon.js';
import FieldError from '../FieldError.js';
import Touchable from '../Touchable.js';

const LABEL = 'I accept the community rules';

export default function RulesCheckbox({ control }) {
    const navigation = useNavigation();
    const { field, fieldState } = useController({ control, name: 'acceptsRules' });
    return (
        <View>
            <View style={styles.row}>
                <Touchable
                    isWide
                    role="checkbox"
                    label={LABEL}
                    isSelected={field.value}
                    style={[styles.row, styles.fill]}
                    onPress={() => field.onChange(!field.value)}
                >
                    <View style={[styles.box, field.value && styles.checkedBox]}>
                        {field.value && <CheckIcon size={16} color={colors.onAction} />}
                    </View>
                    <AppText style={styles.fill}>{LABEL}</AppText>
                </Touchable>
                <Touchable
                    role="link"
                    label="Read the rules"
                    style={styles.link}
                    onPress={() => navigation.navigate('CommunityRules')}
                >
                    <AppText variant="link">Read</AppText>
                </Touchable>
            </View>
            {fieldState.error && <FieldError message={fieldState.error.message} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    link: { alignItems: 'flex-end' },
    box: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderColor: colors.idleIcon,
        borderRadius: 8,
    },
    checkedBox: { borderColor: colors.action, backgroundColor: colors.action },
});
