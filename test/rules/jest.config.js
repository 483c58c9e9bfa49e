/** Rules tests: native ES modules against the Firestore emulator. */
export default {
    transform: {},
    setupFilesAfterEnv: ['../support/setUpRulesTests.js'],
    maxWorkers: 2,
    testTimeout: 30_000,
};
