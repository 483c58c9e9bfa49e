/** One message by id, or null if it is gone. It is not stored on the phone, since it may vanish. */
import queryClient from '../cache/queryClient.js';
import fetchRecord from '../firebase/fetchRecord.js';

function findCachedMessage(messageId) {
    return queryClient
        .getQueriesData({ queryKey: ['messages'] })
        .flatMap(([, messages]) => messages ?? [])
        .find(({ id }) => id === messageId);
}

export default function getMessageQuery(messageId) {
    return {
        queryKey: ['message', messageId],
        queryFn: () => fetchRecord(`messages/${messageId}`),
        initialData: () => findCachedMessage(messageId),
        gcTime: 0,
        meta: { persist: false },
    };
}
