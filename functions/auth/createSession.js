/** Builds the reply that lets the app sign in as `userId`. */
import { auth } from '../runtime/firebase.js';

export default async function createSession(userId) {
    return { customToken: await auth.createCustomToken(userId) };
}
