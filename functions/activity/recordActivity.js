/** Adds a row to a member's Activity and sends its push. Repeating a call changes nothing. */
import { createHash } from 'node:crypto';
import { loadBlockedIds } from '../blocks/blockedIdShards.js';
import { ACTIVITY_KINDS, describeActivity } from '../domain/activityKinds.js';
import { getMemberPath } from '../domain/paths.js';
import { FORMAT_VERSION, joinIds, toRecord } from '../domain/records.js';
import { DAY_MS } from '../domain/time.js';
import sendPush from '../notifications/sendPush.js';
import { db } from '../runtime/firebase.js';
import loadRecord from '../runtime/loadRecord.js';

/** Undoing and redoing a like or a follow within this window sends no second push. */
const REPEAT_PUSH_WINDOW_MS = DAY_MS;

function getActivityRef({ userId, kind, sourcePath }) {
    const id = createHash('sha256')
        .update(joinIds(userId, kind, sourcePath))
        .digest('hex');
    return db.doc(`activities/${id}`);
}

/** Applies the source's stored state, so events may arrive in any order. Returns whether to push. */
function saveActivity({ isSourceActive = () => true, isSilent = false, ...fields }, now) {
    const ref = getActivityRef(fields);
    return db.runTransaction(async (transaction) => {
        const snapshots = await transaction.getAll(
            ref,
            db.doc(fields.sourcePath),
            db.doc(`relations/${fields.userId}`),
        );
        const [stored, source, relations] = snapshots.map(toRecord);
        const isBlocked = (await loadBlockedIds(relations)).has(fields.actorId);

        if (!source || !isSourceActive(source) || isBlocked) {
            if (stored?.isListed) {
                transaction.update(ref, { isListed: false, isUnread: false, text: null });
            }
            return false;
        }
        if (stored?.isListed) return false;

        transaction.set(ref, {
            v: FORMAT_VERSION,
            postId: null,
            text: null,
            ...fields,
            isListed: true,
            isUnread: !isSilent,
            createdAt: new Date(now),
        });
        return !isSilent && (!stored || now - stored.createdAt > REPEAT_PUSH_WINDOW_MS);
    });
}

/**
 * @param activity.userId The recipient.
 * @param activity.actorId The member who acted.
 * @param activity.kind A key of ACTIVITY_KINDS.
 * @param activity.sourcePath The document behind the row, such as `likes/a_b`. A call made after
 *   it is deleted, or after `isSourceActive(record)` turns false, withdraws the row.
 * @param activity.path What the row opens. The default is the actor's profile.
 * @param activity.postId The post whose thumbnail the row shows, if any.
 * @param activity.text A quotation to show, if any.
 * @param activity.isSilent Whether to leave out the badge and the push.
 */
export default async function recordActivity(activity, context) {
    const { userId, actorId, kind } = activity;
    if (userId === actorId) return;
    const actor = await loadRecord('profiles', actorId);
    if (!actor) return;

    const path = activity.path ?? getMemberPath(actor);
    const isSilent = activity.isSilent || actor.status !== 'active';
    const shouldPush = await saveActivity({ ...activity, path, isSilent }, context.now);
    if (!shouldPush) return;

    const body = `@${actor.handle} ${describeActivity(activity)}`;
    const payload = { kind: ACTIVITY_KINDS[kind].pushKind, title: actor.name, body, path };
    await sendPush(userId, payload, context);
}
