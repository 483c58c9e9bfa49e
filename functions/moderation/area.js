/** Reports of content and members. */
import submitReport from './submitReport.js';

export default {
    actions: { submitReport },
    // Copying a reported video goes through the in-memory file system.
    callableOptions: { memory: '512MiB' },
};
