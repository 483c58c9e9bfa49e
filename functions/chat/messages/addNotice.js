/** Announces a change in a conversation. `event` is a key of NOTICE_TEXTS in messageText.js. */
import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { buildMessage } from '../../domain/chat.js';
import { FORMAT_VERSION } from '../../domain/records.js';
import { getMessageRef } from '../chatRefs.js';

export default function addNotice(transaction, fields) {
    transaction.create(getMessageRef(randomUUID()), {
        ...buildMessage({ kind: 'notice', ...fields }),
        v: FORMAT_VERSION,
        createdAt: FieldValue.serverTimestamp(),
    });
}
