/** Recognizes a write that failed because its document was changed or deleted concurrently. */
import { GrpcStatus } from 'firebase-admin/firestore';

const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND, GrpcStatus.ABORTED];

export function isConflict(error) {
    return CONFLICT_CODES.includes(error.code);
}

export function ignoreConflict(error) {
    if (!isConflict(error)) throw error;
}
