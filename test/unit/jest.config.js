/** Unit tests, on Expo's mocks of the native modules. Those in phone/ also run as Android. */
import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';
import expoPreset from 'jest-expo/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
// Packages outside jest-expo's own list that publish only ES modules or JSX.
const UNTRANSPILED_PACKAGES = ['iconsax-react-nativejs', '@freakycoder', 'mediabunny'];

function createProject(preset, testDirectory) {
    // A platform preset expects a Babel config file. The default preset has options without one.
    const [, defaultOptions] = expoPreset.transform[SCRIPT_PATTERN];
    const [, { caller }] = preset.transform[SCRIPT_PATTERN];
    const babelOptions = { ...defaultOptions, caller: { ...caller, engine: 'hermes' } };
    return {
        // Projects with the same id share a cache directory.
        id: 'liftfolk-unit',
        rootDir: '.',
        displayName: preset.displayName,
        preset: `jest-expo/${caller.platform}`,
        testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
        modulePathIgnorePatterns: ['<rootDir>/.local'],
        resolver: 'react-native-worklets/jest/resolver.js',
        setupFiles: ['<rootDir>/test/support/setUpUnitTests.js'],
        transform: { [SCRIPT_PATTERN]: ['<rootDir>/test/unit/babelTransformer.cjs', babelOptions] },
        transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
            pattern.replace('|expo|', `|expo|${UNTRANSPILED_PACKAGES.join('|')}|`),
        ),
    };
}

export default {
    rootDir: '../..',
    projects: [
        createProject(iosPreset, 'test/unit'),
        createProject(androidPreset, 'test/unit/phone'),
    ],
    testTimeout: 30_000,
};
