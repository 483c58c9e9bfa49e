/** Returns the support address that the entry point supplied. */
import { getService } from './registry.js';

export default function getSupportEmail() {
    return getService('supportEmail');
}
