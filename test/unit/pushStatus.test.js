/** A device without pushes. No Firebase service is registered, so a server call would throw. */
import pushStatusQuery from '../../backend/notifications/pushStatusQuery.js';
import { registerServices } from '../../backend/services/registry.js';
import sessionStore from '../../backend/session/sessionStore.js';

// The SDK is an ES module, which the unit tests do not transform.
jest.mock('firebase/functions', () => ({}));

beforeEach(() => sessionStore.setState({ userId: 'ana', user: { status: 'active' } }));

test('a refused permission registers no token and is reported as denied', async () => {
    registerServices({ notifier: { register: async () => null } });

    expect(await pushStatusQuery.queryFn()).toBe('denied');
});

test('an app without a Notifier is reported as unconfigured', async () => {
    registerServices({});

    expect(await pushStatusQuery.queryFn()).toBe('unconfigured');
});
