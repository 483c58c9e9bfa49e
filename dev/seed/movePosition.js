/** Returns the position `distanceM` from `origin`, on a bearing in degrees clockwise from north. */
import { computeDestinationPoint } from 'geolib';

export default function movePosition(origin, distanceM, bearing = 0) {
    const { latitude, longitude } = computeDestinationPoint(origin, distanceM, bearing);
    return { lat: latitude, lng: longitude };
}
