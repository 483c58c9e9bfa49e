/** Unit tests: pure logic and components, on Expo's mocks of the native modules. */
import expoPreset from 'jest-expo/jest-preset.js';

// Packages outside jest-expo's own list that publish only ES modules or JSX.
const UNTRANSPILED_PACKAGES = [
    'iconsax-react-nativejs',
    '@freakycoder',
    '@gorhom',
    '@shopify',
    'mediabunny',
];

export default {
    rootDir: '../..',
    testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/.local'],
    preset: 'jest-expo',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/support/setUpUnitTests.js'],
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('|expo|', `|expo|${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
    testTimeout: 30_000,
};
