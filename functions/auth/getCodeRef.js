/** Returns the document of the one current code for an address and purpose. */
import { hash } from 'node:crypto';
import { db } from '../runtime/firebase.js';

export default function getCodeRef({ address, purpose }) {
    return db.collection('codes').doc(hash('sha256', `${purpose}:${address}`));
}
