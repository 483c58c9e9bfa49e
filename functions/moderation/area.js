/** Reports of content and members, the Moderation Queue and its log. */
import acknowledgeRemoval from './acknowledgeRemoval.js';
import decideCase from './decideCase.js';
import deleteExpiredRecords from './deleteExpiredRecords.js';
import getReview from './getReview.js';
import handleBanChange from './handleBanChange.js';
import listCases from './listCases.js';
import listDecisions from './listDecisions.js';
import submitReport from './submitReport.js';
import undoDecision from './undoDecision.js';

export default {
    actions: {
        acknowledgeRemoval,
        decideCase,
        getReview,
        listCases,
        listDecisions,
        submitReport,
        undoDecision,
    },
    triggers: { profiles: handleBanChange },
    sweeps: [deleteExpiredRecords],
    // Copying a reported video goes through the in-memory file system.
    callableOptions: { memory: '512MiB' },
};
