/** Runs every area's sweeps once, in this process, at the server clock's time. */
import '../../dev/stack/admin.js';
import serverServices from '../../dev/standIns/serverServices.js';
import areas from '../../functions/areas.js';
import runAreaSweeps from '../../functions/runtime/runSweeps.js';

export default function runSweeps() {
    return runAreaSweeps(areas, serverServices);
}
