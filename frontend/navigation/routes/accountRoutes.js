/** Edit Profile and Settings. */
import EditProfile from '../../screens/5.1_EditProfile.js';
import Settings from '../../screens/5.3_Settings.js';
import NotificationSettings from '../../screens/5.8_NotificationSettings.js';
import ChangePassword from '../../screens/5.9_ChangePassword.js';

export default [
    { name: 'EditProfile', path: 'edit-profile', component: EditProfile },
    { name: 'Settings', path: 'settings', component: Settings },
    {
        name: 'NotificationSettings',
        path: 'settings/notifications',
        component: NotificationSettings,
    },
    { name: 'ChangePassword', path: 'settings/password', component: ChangePassword },
];
