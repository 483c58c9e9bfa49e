/** Trigger: approves the waiting requests of an account that went public. */
import { chunk } from 'es-toolkit/array';
import activateFollowIfPublic from './activateFollowIfPublic.js';
import queryFollowRequests from './queryFollowRequests.js';

const CONCURRENCY = 20;

export default async function approveWaitingRequests({ id, before, after }, { now }) {
    if (!before?.isPrivate || after?.isPrivate !== false) return;

    const { docs } = await queryFollowRequests(id).select().get();
    const approval = { approvedAt: new Date(now) };
    for (const requests of chunk(docs, CONCURRENCY)) {
        await Promise.all(requests.map(({ ref }) => activateFollowIfPublic(ref, id, approval)));
    }
}
