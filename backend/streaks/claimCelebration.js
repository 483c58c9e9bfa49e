/** Resolves with true only the first time that this phone asks about a completed challenge. */
import { getAccountKey, readStoredValue, writeStoredValue } from '../device/accountStorage.js';

export default async function claimCelebration(userId, challengeId) {
    const key = getAccountKey(userId, 'celebratedChallengeId');
    if ((await readStoredValue(key)) === challengeId) return false;
    await writeStoredValue(key, challengeId);
    return true;
}
