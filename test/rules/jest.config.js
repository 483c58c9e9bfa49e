/** Rules tests: native ES modules against the Firestore emulator. */
export default {
    transform: {},
    setupFilesAfterEnv: ['../support/setUpRulesTests.js'],
    // Every test starts by clearing the database that all the files share.
    maxWorkers: 1,
    testTimeout: 30_000,
};
