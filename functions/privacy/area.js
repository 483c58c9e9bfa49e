/** Data export and account deletion. */
import deleteAccount from './deleteAccount.js';
import exportData from './exportData.js';
import purgeDeletedAccounts from './purgeDeletedAccounts.js';

export default {
    actions: { deleteAccount, exportData },
    sweeps: [purgeDeletedAccounts],
    callableOptions: { memory: '512MiB' },
};
