/** Functions tests: native ES modules against the emulators and the stand-in server. */
export default {
    transform: {},
    setupFiles: ['../../dev/stack/setEmulatorVariables.js'],
    setupFilesAfterEnv: ['../support/setUpFunctionsTests.js'],
    // Tests share one server clock, so they run one at a time.
    maxWorkers: 1,
    // Jest does not release a finished file's ES modules.
    workerIdleMemoryLimit: '1GB',
    testTimeout: 60_000,
};
