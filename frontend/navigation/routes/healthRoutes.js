/** The health screens outside the Progress tab. Their params never hold a health value. */
export default [{ name: 'MetricHistory', path: 'tracker/:metric' }];
