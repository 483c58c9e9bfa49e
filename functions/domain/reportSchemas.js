/** What a member enters to report something. */
import * as z from 'zod';
import { createTextSchema } from './commonSchemas.js';

export const REPORT_REASON_LABELS = {
    spam: 'Spam or scam',
    harassment: 'Harassment or hate',
    sexual: 'Nudity or sexual content',
    safety: 'Violence, self-harm or danger',
    underage: 'Someone under 18',
    impersonation: 'Pretending to be someone else',
    other: 'Something else',
};

export const MAX_REPORT_DETAILS_GRAPHEMES = 500;

export const reportFormSchema = z.object({
    reason: z.enum(Object.keys(REPORT_REASON_LABELS), 'Choose a reason.'),
    details: createTextSchema({ maxGraphemes: MAX_REPORT_DETAILS_GRAPHEMES }).default(''),
});
