/** Listens to a member's User document and profile, and reports them once they agree. */
import { noop } from 'es-toolkit/function';
import watchRecord from '../firebase/watchRecord.js';

export default function watchAccount(userId, onAccount) {
    const account = { userId };

    function updateAccount(changes) {
        Object.assign(account, changes);
        const { user, profile } = account;
        const isComplete = user !== undefined && (user?.status !== 'active' || profile);
        if (isComplete) onAccount({ userId, user, profile: profile ?? null });
    }

    // The rules deny these listeners only after sign-out, which startSession handles.
    const unsubscribers = [
        watchRecord(`users/${userId}`, (user) => updateAccount({ user }), noop),
        watchRecord(`profiles/${userId}`, (profile) => updateAccount({ profile }), noop),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
