/** Whether this device receives pushes: 'enabled', 'denied', or 'unconfigured' without a Notifier. */
import { hasService } from '../services/registry.js';
import syncPushToken from './syncPushToken.js';

async function loadPushStatus() {
    if (!hasService('notifier')) return 'unconfigured';
    return (await syncPushToken()) ? 'enabled' : 'denied';
}

export default { queryKey: ['pushStatus'], queryFn: loadPushStatus, meta: { persist: false } };
