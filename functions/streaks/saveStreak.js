/** Writes a streak and the documents of its recent challenges in one transaction. */
import { pruneChallenges } from '../domain/challenges.js';
import { FORMAT_VERSION } from '../domain/records.js';
import { db } from '../runtime/firebase.js';

export default function saveStreak(transaction, { id: userId, ...streak }) {
    transaction.set(db.doc(`streaks/${userId}`), {
        ...streak,
        v: FORMAT_VERSION,
        recentChallenges: pruneChallenges(streak.recentChallenges),
        remindAt: streak.remindAt && new Date(streak.remindAt),
    });
    for (const { id, ...challenge } of streak.recentChallenges) {
        transaction.set(db.doc(`challenges/${id}`), {
            ...challenge,
            v: FORMAT_VERSION,
            userId,
            createdAt: new Date(challenge.createdAt),
        });
    }
}
