import movePosition from '../../dev/seed/movePosition.js';
import { requireAtGym } from '../../functions/domain/checkIns.js';
import isSimilarGym from '../../functions/domain/isSimilarGym.js';
import { specialtySchema, trainerProfileSchema } from '../../functions/domain/trainerSchemas.js';

const GYM = { name: 'Élan Barbell Gym', address: '48 Canal Wharf', lat: 53.8, lng: -1.55 };

describe('requireAtGym', () => {
    const checkDistance = (distanceM, accuracyM) => () =>
        requireAtGym({ ...movePosition(GYM, distanceM), accuracyM }, GYM);

    test.each([0, 299, 300])('accepts %d m', (distanceM) => {
        expect(checkDistance(distanceM, 10)).not.toThrow();
    });

    test.each([
        [301, 10, "You're 301 m from Élan Barbell Gym."],
        [2440, null, "You're 2.4 km from"],
        [900, 2000, 'only accurate to 2 km'],
        [9000, 2000, "You're 9 km from"],
    ])('refuses %d m at an accuracy of %s m with "%s"', (distanceM, accuracyM, expected) => {
        expect(checkDistance(distanceM, accuracyM)).toThrow(expected);
    });
});

describe('isSimilarGym', () => {
    const neighbor = { ...movePosition(GYM, 100), address: '1 Other Road' };

    test.each([
        ['ELAN', true],
        ['ElanBarbell', true],
        ['The Elan Fitness Club', true],
        ['Northside Gym', false],
        ['🏋️', false],
    ])('the name "%s" gives %s', (name, expected) => {
        expect(isSimilarGym(GYM, { ...neighbor, name })).toBe(expected);
    });

    test('another name at the same address is similar', () => {
        expect(isSimilarGym(GYM, { ...neighbor, name: 'Box', address: '48, canal wharf' })).toBe(
            true,
        );
    });
});

describe('specialties', () => {
    test('are tidied, and duplicates are dropped', () => {
        const specialties = [' #Olympic   lifting ', 'olympic-lifting', 'Mobility'];

        const parsed = trainerProfileSchema.parse({ specialties, affiliationGymIds: [] });

        expect(parsed.specialties).toEqual(['Olympic lifting', 'Mobility']);
    });

    test.each(['', '#', '!!!', 'a'.repeat(25)])('"%s" is refused', (specialty) => {
        expect(specialtySchema.safeParse(specialty).success).toBe(false);
    });
});
