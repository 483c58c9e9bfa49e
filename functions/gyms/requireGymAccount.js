/** Throws unless the viewer is a gym account. Its gym has the viewer's id. */
import UserError from '../domain/UserError.js';

export default function requireGymAccount(viewer) {
    if (viewer.type !== 'gym') {
        throw new UserError('Only a gym account can do that.', { code: 'permission-denied' });
    }
}
