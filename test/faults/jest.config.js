/** Fault tests: the server's functions in this process, against the Auth and Firestore emulators. */
export default {
    transform: {},
    setupFiles: ['./harness/selectProject.js'],
    setupFilesAfterEnv: ['./harness/setUpFaultTests.js'],
    maxWorkers: 2,
    testTimeout: 300_000,
};
