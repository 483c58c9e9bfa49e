/** Returns the reference for a document path such as `posts/abc`. */
import { doc } from 'firebase/firestore';
import { getFirebase } from '../services/registry.js';

export default function getDocumentRef(path) {
    return doc(getFirebase().db, path);
}
