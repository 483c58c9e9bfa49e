/** Recognizes a write that failed because its document was created, changed or deleted concurrently. */
import { GrpcStatus } from 'firebase-admin/firestore';

const { ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND } = GrpcStatus;

export function isConflict(error) {
    return [ABORTED, ALREADY_EXISTS, FAILED_PRECONDITION, NOT_FOUND].includes(error.code);
}

export function ignoreConflict(error) {
    if (!isConflict(error)) throw error;
}

export function ignoreMissingDocument(error) {
    if (error.code !== NOT_FOUND) throw error;
}

export function ignoreExistingDocument(error) {
    if (error.code !== ALREADY_EXISTS) throw error;
}
