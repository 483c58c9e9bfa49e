/** The screens before sign-in. */
import Welcome from '../../screens/0.0_Welcome.js';

export default [
    { name: 'Welcome', path: '', component: Welcome },
    { name: 'Join', path: 'join' },
    { name: 'SignIn', path: 'sign-in' },
    { name: 'CodeSignIn', path: 'sign-in/code' },
    { name: 'PasswordReset', path: 'reset-password' },
];
