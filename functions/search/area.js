/** Finding people, gyms and trainers. */
import searchGyms from './searchGyms.js';
import searchProfiles from './searchProfiles.js';
import suggestAccounts from './suggestAccounts.js';

export default { actions: { searchProfiles, searchGyms, suggestAccounts } };
