/** Opens Create, or shares the Rest day story in one tap. */
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import { StyleSheet, View } from 'react-native';
import enqueueRestDay from '../../../backend/streaks/enqueueRestDay.js';
import showError from '../../helper/showError.js';
import showToast from '../../helper/showToast.js';
import { spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Button from '../Button.js';

export default function TodayActions() {
    const navigation = useNavigation();
    const restDay = useMutation({
        mutationFn: enqueueRestDay,
        onSuccess: () => showToast('Adding Rest day to your story.'),
        onError: showError,
    });

    return (
        <>
            <View style={styles.buttons}>
                <Button
                    label="Post today"
                    style={styles.button}
                    onPress={() => navigation.navigate('Create')}
                />
                <Button
                    label="Rest day"
                    icon={Moon}
                    variant="tinted"
                    isLoading={restDay.isPending}
                    style={styles.button}
                    onPress={() => restDay.mutate()}
                />
            </View>
            <AppText variant="caption" style={styles.hint}>
                Rest day shares a story, so today still counts.
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.md },
    button: { flex: 1 },
    hint: { textAlign: 'center' },
});
