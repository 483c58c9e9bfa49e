/** The live query of the member's own dating profile. Its data is null until they save one. */
import watchRecord from '../firebase/watchRecord.js';

export default function getDatingProfileQuery(userId) {
    return {
        queryKey: ['datingProfile'],
        subscribe: (onRecord, onError) =>
            watchRecord(`datingProfiles/${userId}`, onRecord, onError),
    };
}
