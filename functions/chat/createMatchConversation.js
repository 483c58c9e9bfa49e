/** Creates a match's chat inside the caller's transaction, using only writes. Returns its id. */
import { randomUUID } from 'node:crypto';
import createConversation from './conversations/createConversation.js';

/** @param profiles The two members' records from the profiles collection. */
export default function createMatchConversation(transaction, profiles, { now }) {
    const id = randomUUID();
    createConversation(transaction, { id, kind: 'match', profiles }, now);
    return id;
}
