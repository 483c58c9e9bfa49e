/** Edit Profile and Settings. */
export default [
    { name: 'EditProfile', path: 'edit-profile' },
    { name: 'Settings', path: 'settings' },
    { name: 'NotificationSettings', path: 'settings/notifications' },
    { name: 'ChangePassword', path: 'settings/password' },
];
