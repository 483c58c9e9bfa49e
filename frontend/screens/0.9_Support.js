/** How to reach the people who run Liftfolk. */
import { openURL } from 'expo-linking';
import Lifebuoy from 'iconsax-react-nativejs/dist/esm/Lifebuoy';
import { StyleSheet } from 'react-native';
import getSupportEmail from '../../backend/services/getSupportEmail.js';
import SettingsPage from '../components/5.3_Settings/SettingsPage.js';
import AppText from '../components/AppText.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import EmptyState from '../components/EmptyState.js';
import copyText from '../helper/copyText.js';
import showToast from '../helper/showToast.js';
import { spacing } from '../theme.js';

function writeEmail() {
    openURL(`mailto:${getSupportEmail()}`).catch(() =>
        showToast("There's no mail app here. Copy the address instead."),
    );
}

function copyAddress() {
    copyText(getSupportEmail(), 'Address copied.');
}

export default function Support() {
    return (
        <SettingsPage title="Contact support">
            <EmptyState
                icon={Lifebuoy}
                title="Need a spot?"
                message="Write to us about your account, your data or a moderator's decision. Include your handle, and never your password."
                style={styles.intro}
            />
            <AppText selectable variant="name" style={styles.address}>
                {getSupportEmail()}
            </AppText>
            <Button label="Write an email" size="large" onPress={writeEmail} />
            <Button label="Copy address" variant="tinted" size="large" onPress={copyAddress} />
            <Banner
                variant="warning"
                message="If someone is in danger right now, call your local emergency number."
                style={styles.banner}
            />
        </SettingsPage>
    );
}

const styles = StyleSheet.create({
    intro: { paddingHorizontal: 0, paddingBottom: spacing.sm },
    address: { marginBottom: spacing.lg, textAlign: 'center' },
    banner: { marginTop: spacing.lg },
});
