/** Settings: a list of sections. Each renders its own title and rows. */
import AboutSettings from '../components/5.3_Settings/AboutSettings.js';
import AccountSettings from '../components/5.3_Settings/AccountSettings.js';
import DataSettings from '../components/5.3_Settings/DataSettings.js';
import DatingSettings from '../components/5.3_Settings/DatingSettings.js';
import GymSettings from '../components/5.3_Settings/GymSettings.js';
import HealthSettings from '../components/5.3_Settings/HealthSettings.js';
import PrivacySettings from '../components/5.3_Settings/PrivacySettings.js';
import SettingsPage from '../components/5.3_Settings/SettingsPage.js';
import SignOutSettings from '../components/5.3_Settings/SignOutSettings.js';

export default function Settings() {
    return (
        <SettingsPage title="Settings">
            <AccountSettings />
            <PrivacySettings />
            <DatingSettings />
            <GymSettings />
            <HealthSettings />
            <DataSettings />
            <AboutSettings />
            <SignOutSettings />
        </SettingsPage>
    );
}
