/** The health screens outside the Progress tab. Their params never hold a health value. */
import MetricHistory from '../../screens/3.3_MetricHistory.js';

export default [{ name: 'MetricHistory', path: 'tracker/:metric', component: MetricHistory }];
