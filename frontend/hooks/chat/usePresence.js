/**
 * Reports that the member is in a chat and how far they have read. In the background the
 * heartbeat stops and the lease runs out. A request reports nothing until it is accepted.
 */
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { setPresence } from '../../../backend/chat/messageActions.js';
import { PRESENCE_HEARTBEAT_MS } from '../../../functions/domain/chat.js';
import useIsForeground from '../useIsForeground.js';

/** A burst of messages is reported as read with one write. */
const READ_DEBOUNCE_MS = 400;

/** @param list The result of useMessageHistory. */
export default function usePresence(conversation, { items: messages, isLive }) {
    const { id, userId, isRequest } = conversation;
    const lastReceivedAt = messages.find(({ senderId }) => senderId !== userId)?.createdAt;
    const isForeground = useIsForeground();
    const isOnScreen = useIsFocused() && isForeground;

    const [readAt, setReadAt] = useState(conversation.readAt);
    if (isOnScreen && lastReceivedAt > readAt) setReadAt(lastReceivedAt);
    const [debouncedReadAt] = useDebounce(readAt, READ_DEBOUNCE_MS);

    // Queueing fails only when the phone's storage is full, and the next heartbeat tries again.
    const reportPresence = useEffectEvent((isPresent) => {
        setPresence(id, { isPresent, readAt }).catch(noop);
    });

    // The first write waits for the live messages, because cached ones can lack the newest.
    useEffect(() => {
        if (isRequest || !isForeground || !isLive) return undefined;
        reportPresence(true);
        const timer = setInterval(() => reportPresence(true), PRESENCE_HEARTBEAT_MS);
        return () => clearInterval(timer);
    }, [isRequest, isForeground, isLive, debouncedReadAt]);

    useEffect(() => (isRequest ? undefined : () => reportPresence(false)), [isRequest]);
}
