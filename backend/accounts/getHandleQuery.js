/** Whether a handle is free, as `{ isAvailable }`. */
import callAction from '../firebase/callAction.js';

export default function getHandleQuery(handle) {
    return {
        queryKey: ['handle', handle],
        queryFn: () => callAction('accounts', 'checkHandle', { handle }),
        gcTime: 0,
        meta: { persist: false },
    };
}
