/**
 * Returns the navigator's `getInitialURL`, which a phone calls in each session stage. It holds the
 * latest link until a member has signed in, and does not open it again for the next session.
 */
import { useCallback, useEffect, useRef } from 'react';
import { Linking } from 'react-native';

export default function usePendingLink(stage) {
    // Undefined while the pending link is the one that launched the app.
    const urlRef = useRef(undefined);

    useEffect(() => {
        if (stage === 'active') {
            urlRef.current = null;
            return undefined;
        }
        const subscription = Linking.addEventListener('url', ({ url }) => {
            urlRef.current = url;
        });
        return () => subscription.remove();
    }, [stage]);

    return useCallback(
        () => (urlRef.current === undefined ? Linking.getInitialURL() : urlRef.current),
        [],
    );
}
