/** Trigger: a follow is created as a request; one that targets a public account is approved. */
import activateFollowIfPublic from './activateFollowIfPublic.js';

export default async function approvePublicFollow({ ref, after }) {
    if (after?.status === 'requested') await activateFollowIfPublic(ref, after.targetId);
}
