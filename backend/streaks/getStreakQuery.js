/** The live query of a member's own streak. Its data is null before their first post. */
import watchRecord from '../firebase/watchRecord.js';

export default function getStreakQuery(userId) {
    return {
        queryKey: ['streak', userId],
        subscribe: (onData, onError) => watchRecord(`streaks/${userId}`, onData, onError),
        meta: { isPinned: true },
    };
}
