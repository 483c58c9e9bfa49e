/**
 * The live query of a profile, or of null when it is hidden. It adds `followStatus` (the viewer's
 * follow of them) and `followerStatus` (theirs of the viewer): none, requested or active.
 */
import { noop } from 'es-toolkit/function';
import { ID_PATTERN, joinIds } from '../../functions/domain/records.js';
import queryClient from '../cache/queryClient.js';
import watchRecord from '../firebase/watchRecord.js';
import sessionStore from '../session/sessionStore.js';

function watchProfile(userId, onProfile, onError) {
    if (!userId || !ID_PATTERN.test(userId)) {
        onProfile(null);
        return noop;
    }
    const viewerId = sessionStore.getState().userId;
    const paths = {
        profile: `profiles/${userId}`,
        outgoingFollow: `follows/${joinIds(viewerId, userId)}`,
        incomingFollow: `follows/${joinIds(userId, viewerId)}`,
    };
    const records = {};

    function handleRecord(name, record) {
        records[name] = record;
        if (records.profile === null) {
            onProfile(null);
        } else if (Object.keys(paths).every((key) => key in records)) {
            const { searchPrefixes, countedAt, ...profile } = records.profile;
            onProfile({
                ...profile,
                followStatus: records.outgoingFollow?.status ?? 'none',
                followerStatus: records.incomingFollow?.status ?? 'none',
            });
        }
    }

    const unsubscribers = Object.entries(paths).map(([name, path]) =>
        watchRecord(
            path,
            (record) => handleRecord(name, record),
            (error) =>
                error.code === 'permission-denied' ? handleRecord(name, null) : onError(error),
        ),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

export default function getProfileQuery(userId) {
    const queryKey = ['profile', userId];

    function subscribe(onProfile, onError) {
        let hasReported = false;
        function reportProfile(profile) {
            // After a block, the deleted follow's snapshot must not bring the profile back.
            const isHiddenByBlock = hasReported && queryClient.getQueryData(queryKey) === null;
            hasReported = true;
            if (!isHiddenByBlock) onProfile(profile);
        }
        return watchProfile(userId, reportProfile, onError);
    }

    return { queryKey, subscribe };
}
