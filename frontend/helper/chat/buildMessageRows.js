/** Turns messages, oldest first, into the rows of a chat: separators, notices and bubbles. */
import dayjs from 'dayjs';
import { DAYS_PER_WEEK, HOUR_MS } from '../../../functions/domain/time.js';

const MAX_GAP_MS = HOUR_MS;

export function formatMessageTime(timestamp, now) {
    const time = dayjs(timestamp);
    const ageDays = dayjs(now).startOf('day').diff(time.startOf('day'), 'day');
    if (ageDays <= 0) return time.format('[Today] HH:mm');
    if (ageDays === 1) return time.format('[Yesterday] HH:mm');
    if (ageDays < DAYS_PER_WEEK) return time.format('dddd HH:mm');
    return time.format(time.isSame(now, 'year') ? 'D MMM HH:mm' : 'D MMM YYYY HH:mm');
}

function hasTimeGap(earlier, later) {
    // This runs for every loaded message on each snapshot, where dayjs's isSame is too slow.
    const crossesMidnight =
        new Date(earlier.createdAt).getDate() !== new Date(later.createdAt).getDate();
    return crossesMidnight || later.createdAt - earlier.createdAt > MAX_GAP_MS;
}

/** A run is a series of bubbles from one sender with nothing between them. */
function isSameRun(earlier, later) {
    const areBubbles = [earlier, later].every((message) => message && message.kind !== 'notice');
    return areBubbles && earlier.senderId === later.senderId && !hasTimeGap(earlier, later);
}

/**
 * While `hasOlder`, the first message gets no separator. The list anchors its scroll position to
 * the first visible row, and would jump if loading older messages removed that row.
 * `receipt` goes under the last message.
 */
export default function buildMessageRows(messages, { hasOlder, firstUnreadId, receipt }) {
    const messagesById = new Map(messages.map((message) => [message.id, message]));

    return messages.flatMap((message, index) => {
        const { id, kind, createdAt, replyToId } = message;
        const [previous, next] = [messages[index - 1], messages[index + 1]];
        const canHaveSeparator = Boolean(previous) || !hasOlder;
        const startsPeriod = !previous || hasTimeGap(previous, message);
        const rows = [
            canHaveSeparator && startsPeriod && { id: `time:${id}`, type: 'time', createdAt },
            canHaveSeparator &&
                id === firstUnreadId && { id: `unread:${id}`, type: 'unread', createdAt },
            {
                id,
                type: kind,
                createdAt,
                message,
                quotedMessage: messagesById.get(replyToId),
                isRunStart: !isSameRun(previous, message),
                isRunEnd: !isSameRun(message, next),
                receipt: next ? null : receipt,
            },
        ];
        return rows.filter(Boolean);
    });
}
