/** The server's services, with the clock stopped at `now`. */
import serverServices from '../standIns/serverServices.js';

export default function getServicesAt(now) {
    return { ...serverServices, clock: { now: async () => now } };
}
