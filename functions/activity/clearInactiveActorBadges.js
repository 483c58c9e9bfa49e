/** Trigger: the list hides a banned or deleted member's rows, so badges must not count them. */
import { db } from '../runtime/firebase.js';
import markQueryRead from './markQueryRead.js';

export default async function clearInactiveActorBadges({ id, before, after }) {
    if (before?.status === 'active' && after?.status !== 'active') {
        await markQueryRead(db.collection('activities').where('actorId', '==', id));
    }
}
