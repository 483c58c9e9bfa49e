/** Opening and closing a view-once photo. A view is `{ messageId, requestId }`. */
import callAction from '../firebase/callAction.js';
import enqueueWrite from '../outbox/enqueueWrite.js';

/** The photo is fetched online only, and is held in memory only while it is on screen. */
export function getViewOnceQuery(view) {
    return {
        queryKey: ['viewOnce', view],
        queryFn: () => callAction('chat', 'openViewOnce', view),
        networkMode: 'always',
        staleTime: 'static',
        gcTime: 0,
        meta: { persist: false },
    };
}

export function closeViewOnce(view) {
    return enqueueWrite({ type: 'closeViewOnce', payload: view });
}
