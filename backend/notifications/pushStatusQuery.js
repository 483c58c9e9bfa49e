/** Whether this device receives pushes: 'enabled', 'denied', or 'unconfigured' without a Notifier. */
import { hasService } from '../services/registry.js';
import syncPushToken from './syncPushToken.js';

// On Android a permission request refocuses the app, which would otherwise refetch in a loop.
const STALE_TIME_MS = 2000;

async function loadPushStatus() {
    if (!hasService('notifier')) return 'unconfigured';
    return (await syncPushToken()) ? 'enabled' : 'denied';
}

export default {
    queryKey: ['pushStatus'],
    queryFn: loadPushStatus,
    staleTime: STALE_TIME_MS,
    meta: { persist: false },
};
