/** The addresses of the local stack. LIFTFOLK_PORT_OFFSET is added to every port. */
import { getPorts } from '../project.js';

export const LOOPBACK_HOST = '127.0.0.1';
const MAX_PORT_OFFSET = 50_000;

export function getPortOffset() {
    const value = process.env.LIFTFOLK_PORT_OFFSET ?? '0';
    const offset = Number(value);
    if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
        throw new Error(
            `LIFTFOLK_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got "${value}".`,
        );
    }
    return offset;
}

export const getStackPorts = () => getPorts(getPortOffset());

export const getUrl = (serviceName) => `http://${LOOPBACK_HOST}:${getStackPorts()[serviceName]}`;
