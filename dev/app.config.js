/** The app's Expo configuration, with its relative paths adjusted for the dev/ project root. */
import appConfig from '../app.config.js';

const adjustedConfig = JSON.parse(JSON.stringify(appConfig), (key, value) =>
    typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);

// Expo resolves the favicon from the working directory, which is the repository root.
export default { ...adjustedConfig, web: appConfig.web };
