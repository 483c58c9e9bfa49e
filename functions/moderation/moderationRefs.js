/** References and queries for the moderation collections. */
import { db } from '../runtime/firebase.js';

export const getCaseRef = (caseId) => db.collection('moderationCases').doc(caseId);
export const getDecisionRef = (decisionId) => db.collection('moderationDecisions').doc(decisionId);

export function queryOpenReports(caseId) {
    return db.collection('reports').where('caseId', '==', caseId).where('state', '==', 'open');
}

/** Also matches the reports of a decision that was undone. */
export function queryDecidedReports(decisionId) {
    return db.collection('reports').where('decisionIds', 'array-contains', decisionId);
}
