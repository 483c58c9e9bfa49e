/** Whether two gyms are probably the same one: close together, with a like name or address. */
import { intersection } from 'es-toolkit/array';
import { getDistance } from 'geolib';
import { toSearchWords } from './searchTerms.js';

export const SIMILAR_GYM_RADIUS_M = 300;
const GENERIC_WORDS = ['the', 'and', 'gym', 'fitness', 'club', 'studio', 'centre', 'center'];

function listDistinctiveWords(name) {
    const words = toSearchWords(name);
    const distinctiveWords = words.filter((word) => !GENERIC_WORDS.includes(word));
    return distinctiveWords.length > 0 ? distinctiveWords : words;
}

function hasSimilarName(gymA, gymB) {
    const [wordsA, wordsB] = [gymA.name, gymB.name].map(listDistinctiveWords);
    if (wordsA.length === 0 || wordsB.length === 0) return gymA.name === gymB.name;
    const [textA, textB] = [wordsA.join(''), wordsB.join('')];
    return (
        intersection(wordsA, wordsB).length > 0 || textA.includes(textB) || textB.includes(textA)
    );
}

function hasSameAddress(gymA, gymB) {
    return toSearchWords(gymA.address).join('') === toSearchWords(gymB.address).join('');
}

export default function isSimilarGym(gymA, gymB) {
    if (getDistance(gymA, gymB) > SIMILAR_GYM_RADIUS_M) return false;
    return hasSimilarName(gymA, gymB) || hasSameAddress(gymA, gymB);
}
