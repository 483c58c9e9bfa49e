/** Runs a server action in this process as `member`, with all its checks, at the time `now`. */
import '../stack/setEmulatorVariables.js';
import areas from '../../functions/areas.js';
import { SECOND_MS } from '../../functions/domain/time.js';
import createCallable from '../../functions/runtime/createCallable.js';
import { LOOPBACK_HOST } from '../stack/environment.js';
import getServicesAt from './getServicesAt.js';

function buildTokenClaims({ id, email }, now) {
    return {
        sub: id,
        uid: id,
        email,
        auth_time: Math.floor(now / SECOND_MS),
        firebase: { sign_in_provider: 'password' },
    };
}

export default function runAction(member, area, action, input = {}, { now = Date.now() } = {}) {
    return createCallable(areas[area], getServicesAt(now)).run({
        data: { action, input },
        auth: { uid: member.id, token: buildTokenClaims(member, now) },
        rawRequest: { ip: LOOPBACK_HOST, headers: {} },
    });
}
