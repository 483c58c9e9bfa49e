/** Replaces AsyncStorage's native module with the in-memory mock that the package ships. */
jest.mock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
