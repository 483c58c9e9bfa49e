/** Records a like or a pass. The reply is empty, so it reveals nothing of the other's swipe. */
import * as z from 'zod';
import { idSchema } from '../../domain/commonSchemas.js';
import { isHiddenByGym } from '../../domain/dating.js';
import { FORMAT_VERSION, joinIds } from '../../domain/records.js';
import { HOUR_MS } from '../../domain/time.js';
import UserError from '../../domain/UserError.js';
import { db } from '../../runtime/firebase.js';
import { isDealable, loadDaterByToken, requireEnabledDater } from '../cards/daters.js';
import createMatchIfMutual from '../matches/createMatchIfMutual.js';

const schema = z.object({ token: idSchema, action: z.enum(['like', 'pass']) });

/** A like is final. A pass can be replaced. */
async function saveSwipe(swipe, now) {
    const ref = db.doc(`swipes/${joinIds(swipe.fromId, swipe.toId)}`);
    await db.runTransaction(async (transaction) => {
        if ((await transaction.get(ref)).get('action') === 'like') return;
        transaction.set(ref, { ...swipe, v: FORMAT_VERSION, createdAt: new Date(now) });
    });
}

async function swipeCard({ token, action }, context) {
    const viewerDater = await requireEnabledDater(context.viewer.id);
    const dater = await loadDaterByToken(token, viewerDater);
    if (!isDealable(dater, viewerDater, context)) {
        throw new UserError('This card is no longer available.', { code: 'not-found' });
    }

    // The like commits first, so of two simultaneous likes at least one sees the other.
    const swipe = { fromId: viewerDater.id, toId: dater.id, action };
    await saveSwipe(swipe, context.now);
    // The other may have liked the caller's card before it was hidden from their gym.
    const canMatch = action === 'like' && !isHiddenByGym(viewerDater, dater);
    if (canMatch) await createMatchIfMutual(swipe, context);
}

export default { schema, rateLimit: { limit: 1000, windowMs: HOUR_MS }, handler: swipeCard };
