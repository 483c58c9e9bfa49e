/** Starts `server` (a net.Server or an Express app) and resolves with the listening server. */
import { once } from 'node:events';
import { LOOPBACK_HOST } from './environment.js';
import { SetupError } from './lifecycle.js';

export default async function listenOnPort(server, port, host = LOOPBACK_HOST) {
    const listener = server.listen(port, host);
    try {
        await once(listener, 'listening');
    } catch (error) {
        throw new SetupError(
            `Cannot listen on port ${port} (${error.code}): stop the program that uses it, or set LIFTFOLK_PORT_OFFSET.`,
        );
    }
    return listener;
}
