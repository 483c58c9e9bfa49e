/** Sends the member's grid cell to the server, which keeps it while discovery or dating is on. */
import { snapPosition } from '../../functions/domain/grid.js';
import callAction from '../firebase/callAction.js';

export default function savePosition(position) {
    return callAction('location', 'savePosition', snapPosition(position));
}
