/** Runs a server action in this process as `member`, with all its checks, at the time `now`. */
import '../stack/setEmulatorVariables.js';
import areas from '../../functions/areas.js';
import createCallable from '../../functions/runtime/createCallable.js';
import { LOOPBACK_HOST } from '../stack/environment.js';
import getServicesAt from './getServicesAt.js';

export default function runAction(member, area, action, input = {}, { now = Date.now() } = {}) {
    return createCallable(areas[area], getServicesAt(now)).run({
        data: { action, input },
        auth: { uid: member.id, token: { uid: member.id, email: member.email } },
        rawRequest: { ip: LOOPBACK_HOST, headers: {} },
    });
}
