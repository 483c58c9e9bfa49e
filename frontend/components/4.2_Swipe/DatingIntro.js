/** What Swipe shows while dating is off. */
import { useNavigation } from '@react-navigation/native';
import User from 'iconsax-react-nativejs/dist/esm/User';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { ScrollView, StyleSheet, View } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset.js';
import { colors, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';
import CardPair from './CardPair.js';

const ICON_PROPS = { size: 56, variant: 'Bulk', color: colors.action };

const FIRST_VISIT_TEXT = {
    title: 'A spotter, or something more',
    message:
        'Meet gym-goers nearby as training partners or for romance. Dating stays off until you turn it on.',
    actionLabel: 'Set up dating',
};
const TURNED_OFF_TEXT = {
    title: 'Dating is off',
    message: 'No one is shown your card. Your matches and chats are still here.',
    actionLabel: 'Open Dating Profile',
};

export default function DatingIntro({ hasProfile }) {
    const navigation = useNavigation();
    const paddingBottom = useBottomInset();
    const { title, message, actionLabel } = hasProfile ? TURNED_OFF_TEXT : FIRST_VISIT_TEXT;

    return (
        <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
            <CardPair left={<Weight {...ICON_PROPS} />} right={<User {...ICON_PROPS} />} />
            <View style={styles.group}>
                <AppText variant="title" role="heading" style={styles.centered}>
                    {title}
                </AppText>
                <AppText color={colors.secondaryText} style={styles.centered}>
                    {message}
                </AppText>
            </View>
            <View>
                <Button
                    label={actionLabel}
                    size="large"
                    onPress={() => navigation.navigate('DatingProfile')}
                />
                {hasProfile && (
                    <Button
                        label="Matches"
                        variant="plain"
                        onPress={() => navigation.navigate('Matches')}
                    />
                )}
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {
        flexGrow: 1,
        justifyContent: 'center',
        gap: spacing.lg,
        paddingHorizontal: spacing.gutter,
    },
    group: { gap: spacing.sm },
    centered: { textAlign: 'center' },
});
