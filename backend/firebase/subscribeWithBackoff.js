/** Restarts a listener that failed, doubling the delay each time. A denial by the rules is final. */
const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** @param subscribe `(onData, onError)` starts the listener and returns its unsubscribe. */
export default function subscribeWithBackoff(subscribe, { onData, onDisconnect, onDenied }) {
    let delayMs = INITIAL_DELAY_MS;
    let retryTimer;
    let unsubscribe;

    function handleData(data) {
        delayMs = INITIAL_DELAY_MS;
        onData(data);
    }

    function handleError(error) {
        if (error.code === 'permission-denied') {
            onDenied(error);
            return;
        }
        onDisconnect();
        retryTimer = setTimeout(startListener, delayMs);
        delayMs = Math.min(2 * delayMs, MAX_DELAY_MS);
    }

    function startListener() {
        unsubscribe = subscribe(handleData, handleError);
    }

    startListener();
    return () => {
        clearTimeout(retryTimer);
        unsubscribe();
    };
}
