/** All that a banned member can open: the reason, how to appeal, and their data. */
import ShieldSlash from 'iconsax-react-nativejs/dist/esm/ShieldSlash';
import { ScrollView, StyleSheet } from 'react-native';
import AboutSettings from '../components/5.3_Settings/AboutSettings.js';
import DataSettings from '../components/5.3_Settings/DataSettings.js';
import SignOutSettings from '../components/5.3_Settings/SignOutSettings.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import Screen from '../components/Screen.js';
import { describeViolation } from '../helper/moderationText.js';
import useBottomInset from '../hooks/useBottomInset.js';
import useSession from '../hooks/useSession.js';
import { spacing } from '../theme.js';

export default function Banned({ navigation }) {
    const { user } = useSession();
    const paddingBottom = useBottomInset();

    return (
        <Screen>
            <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
                <EmptyState
                    icon={ShieldSlash}
                    title="Your account has been banned"
                    message={`${describeViolation(user.ban?.reason)} Other members can no longer see your profile, posts or chats.`}
                    style={styles.notice}
                />
                <Button
                    label="Ask for a review"
                    size="large"
                    onPress={() => navigation.navigate('Support')}
                />
                <DataSettings />
                <AboutSettings />
                <SignOutSettings />
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    notice: { paddingHorizontal: 0, paddingBottom: spacing.lg },
});
