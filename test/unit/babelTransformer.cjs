/** babel-jest with one cache for the iOS and Android projects, so that each file compiles once. */
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const babelJest = require('babel-jest');

const hashValues = (...values) => createHash('sha1').update(values.join('\0')).digest('hex');

const SETUP_HASH = hashValues(
    ...['../../package-lock.json', './jest.config.js'].map((file) =>
        readFileSync(require.resolve(file)),
    ),
);

exports.createTransformer = (babelOptions) => ({
    ...babelJest.createTransformer(babelOptions),
    getCacheKey(source, filePath, { instrument }) {
        // Outside a production build, Babel uses the platform only to inline process.env.EXPO_OS.
        const platform = source.includes('EXPO_OS') ? babelOptions.caller.platform : 'any';
        return hashValues(SETUP_HASH, filePath, source, platform, instrument);
    },
});
