/** The screens before sign-in. */
import Welcome from '../../screens/0.0_Welcome.js';
import Join from '../../screens/0.1_Join.js';
import SignIn from '../../screens/0.2_SignIn.js';
import CodeSignIn from '../../screens/0.3_CodeSignIn.js';
import PasswordReset from '../../screens/0.4_PasswordReset.js';

export default [
    { name: 'Welcome', path: '', component: Welcome },
    { name: 'Join', path: 'join', component: Join },
    { name: 'SignIn', path: 'sign-in', component: SignIn },
    { name: 'CodeSignIn', path: 'sign-in/code', component: CodeSignIn },
    { name: 'PasswordReset', path: 'reset-password', component: PasswordReset },
];
