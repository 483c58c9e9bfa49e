/** Intercepts the Admin SDK's commits, to record which documents changed and to inject faults. */
import { AsyncLocalStorage } from 'node:async_hooks';
import { v1 } from 'firebase-admin/firestore';

const MAX_RESTARTS = 200;

const interceptorStorage = new AsyncLocalStorage();
const { prototype } = v1.FirestoreClient;
const { commit } = prototype;

export const writtenPaths = new Set();

const getPath = (write) => (write.update?.name ?? write.delete).split('/documents/')[1];

prototype.commit = function sendInterceptedCommit(request, options) {
    const paths = request.writes.map(getPath);
    const sendCommit = async () => {
        const response = await commit.call(this, request, options);
        paths.forEach((path) => writtenPaths.add(path));
        return response;
    };
    const interceptor = interceptorStorage.getStore();
    return interceptor && paths.length > 0 ? interceptor(paths, sendCommit) : sendCommit();
};

/** Runs `task` with each of its commits passed through `interceptor(paths, sendCommit)`. */
export function interceptCommits(interceptor, task) {
    return interceptorStorage.run(interceptor, task);
}

/**
 * Runs `task` as a process that is killed right after the first commit for which
 * `isLastCommit(paths)` is true. Resolves with whether it was killed.
 */
export async function runUntilKilled(task, isLastCommit) {
    let isKilled = false;

    async function commitUnlessKilled(paths, sendCommit) {
        if (!isKilled) {
            isKilled = isLastCommit(paths);
            const response = await sendCommit();
            if (!isKilled) return response;
        }
        throw new Error('The process was killed.');
    }

    await interceptCommits(commitUnlessKilled, task).catch((error) => {
        if (!isKilled) throw error;
    });
    return isKilled;
}

/** Kills `task` after each commit that it has not made before, and reruns it until it completes. */
export async function runWithRestarts(task) {
    const commitKeys = new Set();

    function isNewCommit(paths) {
        const isNew = !commitKeys.has(paths.join());
        commitKeys.add(paths.join());
        return isNew;
    }

    while (await runUntilKilled(task, isNewCommit)) {
        if (commitKeys.size > MAX_RESTARTS) {
            throw new Error(`task made new commits in each of ${MAX_RESTARTS} restarts.`);
        }
    }
}
