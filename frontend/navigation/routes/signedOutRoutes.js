/** The screens before sign-in. */
import Welcome from '../../screens/0.0_Welcome.js';

export default [{ name: 'Welcome', path: '', component: Welcome }];
