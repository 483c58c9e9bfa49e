/** A `catch` handler for an update whose document may have been deleted concurrently. */
import { GrpcStatus } from 'firebase-admin/firestore';

export default function ignoreNotFound(error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
}
