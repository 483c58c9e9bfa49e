/**
 * The app's Notifier interface. An entry point supplies the adapter.
 *
 * register() -> Promise<string | null>
 *     Resolves with this device's push token, or null when permission is denied.
 * send(userId, { kind, title, body, path }) -> Promise<void>
 * onReceive(handler) -> unsubscribe
 */
export const unconfiguredNotifier = {
    register: async () => null,
    send: async () => {},
    onReceive: () => () => {},
};
