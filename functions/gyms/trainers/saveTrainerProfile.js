/** Saves the caller's specialties and linked gyms, which makes a member a trainer. */
import { joinIds, toRecord } from '../../domain/records.js';
import { HOUR_MS } from '../../domain/time.js';
import { trainerProfileSchema } from '../../domain/trainerSchemas.js';
import UserError from '../../domain/UserError.js';
import loadVisibleProfiles from '../../profiles/loadVisibleProfiles.js';
import { db } from '../../runtime/firebase.js';
import writeTrainerFields from './writeTrainerFields.js';

const ERROR_OPTIONS = { field: 'affiliationGymIds' };

async function requireLinkableGym(transaction, gymProfile, { viewer, now }) {
    if (gymProfile?.type !== 'gym') {
        throw new UserError('One of these gyms is unavailable. Remove it to save.', ERROR_OPTIONS);
    }
    const removalRef = db.doc(`removedAffiliations/${joinIds(gymProfile.id, viewer.id)}`);
    if (toRecord(await transaction.get(removalRef))?.expiresAt > now) {
        throw new UserError(
            `${gymProfile.name} removed you from its trainers, so you can't link it for now.`,
            ERROR_OPTIONS,
        );
    }
}

async function saveTrainerProfile(trainerProfile, context) {
    const { affiliationGymIds } = trainerProfile;
    const gymProfiles = await loadVisibleProfiles(affiliationGymIds, context.viewer);
    await db.runTransaction(async (transaction) => {
        for (const gymId of affiliationGymIds) {
            await requireLinkableGym(transaction, gymProfiles.get(gymId), context);
        }
        const fields = { ...trainerProfile, type: 'trainer' };
        await writeTrainerFields(transaction, context.viewer, fields);
    });
}

export default {
    schema: trainerProfileSchema,
    rateLimit: { limit: 30, windowMs: HOUR_MS },
    handler: saveTrainerProfile,
};
