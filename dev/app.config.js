/** The app's Expo configuration, with its relative paths adjusted for the dev/ project root. */
import appConfig from '../app.config.js';

export default JSON.parse(JSON.stringify(appConfig), (key, value) =>
    typeof value === 'string' ? value.replace(/^\.\//, '../') : value,
);
