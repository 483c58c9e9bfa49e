/** Uploads a local file through MediaStore and returns its id. A stalled upload is aborted. */
import { debounce } from 'es-toolkit/function';
import { getService } from '../services/registry.js';

const STALL_TIMEOUT_MS = 30_000;

export default async function uploadFile(uri, kind, { idempotencyKey, onProgress, signal }) {
    const controller = new AbortController();
    const abortUpload = () => controller.abort();
    const restartStallTimer = debounce(abortUpload, STALL_TIMEOUT_MS);

    function reportProgress(fraction) {
        restartStallTimer();
        onProgress?.(fraction);
    }

    signal?.addEventListener('abort', abortUpload);
    restartStallTimer();
    try {
        const options = { idempotencyKey, onProgress: reportProgress, signal: controller.signal };
        return (await getService('mediaStore').upload(uri, kind, options)).id;
    } finally {
        restartStallTimer.cancel();
        signal?.removeEventListener('abort', abortUpload);
    }
}
