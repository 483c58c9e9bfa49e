/**
 * The contract of the app's Notifier. The adapter under test supplies createNotifier() and
 * setPermission(isGranted), which sets the phone's answer to the permission request.
 */
const PAYLOAD = { kind: 'like', title: 'Liftfolk', body: 'ana liked your post', path: '/' };

export default function testAppNotifier({ createNotifier, setPermission }) {
    beforeEach(() => setPermission(true));

    test('register resolves with a stable token', async () => {
        const token = await createNotifier().register();
        expect(token).toEqual(expect.any(String));
        expect(await createNotifier().register()).toBe(token);
    });

    test('register resolves with null when permission is denied', async () => {
        setPermission(false);
        expect(await createNotifier().register()).toBeNull();
    });

    test('a handler receives a sent payload', async () => {
        const notifier = createNotifier();
        const payloads = [];
        const unsubscribe = notifier.onReceive((payload) => payloads.push(payload));
        await notifier.send('sam', PAYLOAD);
        unsubscribe();
        expect(payloads).toEqual([PAYLOAD]);
    });

    test('an unsubscribed handler receives nothing', async () => {
        const notifier = createNotifier();
        const payloads = [];
        const unsubscribe = notifier.onReceive((payload) => payloads.push(payload));
        unsubscribe();
        await notifier.send('sam', PAYLOAD);
        expect(payloads).toEqual([]);
    });
}
