/**
 * Reports that the member is in a chat and how far they have read. In the background the
 * heartbeat stops and the lease runs out. A request reports nothing until it is accepted.
 */
import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { setPresence } from '../../../backend/chat/messageActions.js';
import { PRESENCE_HEARTBEAT_MS } from '../../../functions/domain/chat.js';
import useIsForeground from '../useIsForeground.js';

export default function usePresence(conversation, newestMessage) {
    const { id, isRequest } = conversation;
    const isForeground = useIsForeground();
    const isOnScreen = useIsFocused() && isForeground;

    const [readAt, setReadAt] = useState(conversation.readAt);
    if (isOnScreen && newestMessage?.createdAt > readAt) setReadAt(newestMessage.createdAt);

    // Queueing fails only when the phone's storage is full, and the next heartbeat tries again.
    const reportPresence = useEffectEvent((isPresent) => {
        setPresence(id, { isPresent, readAt }).catch(noop);
    });

    useEffect(() => {
        if (isRequest || !isForeground) return undefined;
        reportPresence(true);
        const timer = setInterval(() => reportPresence(true), PRESENCE_HEARTBEAT_MS);
        return () => clearInterval(timer);
    }, [isRequest, isForeground, readAt]);

    useEffect(() => (isRequest ? undefined : () => reportPresence(false)), [isRequest]);
}
