/** Returns a profile's `searchPrefixes`: its handle and name, and a trainer's specialties. */
import { buildSearchPrefixes } from '../domain/searchTerms.js';

export default function buildProfilePrefixes({ handle, name, specialties = [] }) {
    // One call per specialty, because each call indexes a limited number of words.
    const specialtyPrefixes = specialties.map((specialty) => buildSearchPrefixes(specialty));
    return Object.assign(buildSearchPrefixes(handle, name), ...specialtyPrefixes);
}
