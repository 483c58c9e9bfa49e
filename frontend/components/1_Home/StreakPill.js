/** The member's current streak. It opens the Progress tab. */
import { useNavigation } from '@react-navigation/native';
import Flash from 'iconsax-react-nativejs/dist/esm/Flash';
import { StyleSheet, View } from 'react-native';
import { getCurrentStreak } from '../../../functions/domain/streak.js';
import useStreak from '../../hooks/useStreak.js';
import useToday from '../../hooks/useToday.js';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

export default function StreakPill() {
    const navigation = useNavigation();
    const { streak } = useStreak();
    const dayCount = getCurrentStreak(streak, useToday());
    if (streak === undefined) return null;

    return (
        <Touchable
            label={`${dayCount}-day streak`}
            onPress={() => navigation.navigate('Progress', { pane: 'streak' })}
        >
            <View style={styles.pill}>
                <Flash size={15} variant="Bold" color={colors.streak} />
                <AppText variant="link" color={colors.streak}>
                    {dayCount}
                </AppText>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.xs,
        paddingHorizontal: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.streakTint,
    },
});
