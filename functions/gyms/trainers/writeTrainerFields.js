/** In a transaction: sets the viewer's account type, specialties and affiliations. */
import UserError from '../../domain/UserError.js';
import buildProfilePrefixes from '../../profiles/buildProfilePrefixes.js';
import { db } from '../../runtime/firebase.js';

export default async function writeTrainerFields(transaction, viewer, fields) {
    if (viewer.type === 'gym') throw new UserError("A gym account can't be a trainer.");
    const [user, profile] = await transaction.getAll(
        db.doc(`users/${viewer.id}`),
        db.doc(`profiles/${viewer.id}`),
    );
    const searchPrefixes = buildProfilePrefixes({ ...profile.data(), ...fields });
    transaction.update(profile.ref, { ...fields, searchPrefixes });
    // The moderator role is stored only on the User document, and must not be overwritten.
    if (user.get('type') !== 'moderator') transaction.update(user.ref, { type: fields.type });
}
