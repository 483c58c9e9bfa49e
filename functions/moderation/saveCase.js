/** In a transaction: adds open reports to their target's case, creating the case if needed. */
import { addReportToCase } from '../domain/moderation.js';

/** @param caseSnapshot The case as the same transaction read it. */
export default function saveCase(transaction, caseSnapshot, reports) {
    if (reports.length === 0) return;
    transaction.set(caseSnapshot.ref, reports.reduce(addReportToCase, caseSnapshot.data() ?? null));
}
