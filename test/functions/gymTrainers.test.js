import { DAY_MS } from '../../functions/domain/time.js';
import { readDocument, waitForDocument } from '../support/admin.js';
import { advanceClock } from '../support/clock.js';
import { createGym, saveTrainerProfile } from '../support/gyms.js';
import { createMember, createUniqueName } from '../support/members.js';
import { blockMember, listIds } from '../support/social.js';

let gym;
let trainer;
let specialty;

beforeEach(async () => {
    [gym, trainer] = await Promise.all([createGym(), createMember()]);
    specialty = createUniqueName('Élan');
    await saveTrainerProfile(trainer, { gyms: [gym], specialties: [specialty] });
});

const listTrainerIds = () => listIds(gym, 'gyms', 'listTrainers', { gymId: gym.id });
const searchBySpecialty = () =>
    listIds(gym, 'search', 'searchProfiles', { text: specialty.replace('É', 'e') });

test('a member who saves a trainer profile is listed on the Gym Page as a trainer', async () => {
    const { items } = await gym.call('gyms', 'listTrainers', { gymId: gym.id });

    expect(items).toMatchObject([{ id: trainer.id, type: 'trainer', specialties: [specialty] }]);
});

test('search finds a trainer by specialty, also after they edit their profile', async () => {
    expect(await searchBySpecialty()).toEqual([trainer.id]);

    await trainer.call('accounts', 'updateProfile', {
        handle: trainer.handle,
        name: 'Ty',
        bio: '',
        homeGymId: null,
    });
    expect(await searchBySpecialty()).toEqual([trainer.id]);
});

test('a trainer who becomes a member again leaves the Gym Page and specialty search', async () => {
    await trainer.call('gyms', 'deleteTrainerProfile');

    expect(await listTrainerIds()).toEqual([]);
    expect(await searchBySpecialty()).toEqual([]);
});

test('a gym removes only its own affiliation', async () => {
    const otherGym = await createGym();
    await saveTrainerProfile(trainer, { gyms: [gym, otherGym] });

    await gym.call('gyms', 'removeTrainer', { userId: trainer.id });

    expect((await readDocument(`profiles/${trainer.id}`)).affiliationGymIds).toEqual([otherGym.id]);
});

test('a removed trainer can link the gym again only after 30 days', async () => {
    await gym.call('gyms', 'removeTrainer', { userId: trainer.id });
    await expect(saveTrainerProfile(trainer, { gyms: [gym] })).rejects.toThrow(
        'Ironworks removed you',
    );

    await advanceClock(30 * DAY_MS);
    await saveTrainerProfile(trainer, { gyms: [gym] });
    expect(await listTrainerIds()).toEqual([trainer.id]);
});

test('a block removes the affiliation for every viewer', async () => {
    await blockMember(gym, trainer);
    await waitForDocument(
        `profiles/${trainer.id}`,
        (profile) => profile.affiliationGymIds.length === 0,
    );

    expect(await listIds(await createMember(), 'gyms', 'listTrainers', { gymId: gym.id })).toEqual(
        [],
    );
});

test('an account that is not a gym cannot be linked', () =>
    expect(saveTrainerProfile(trainer, { gyms: [trainer] })).rejects.toThrow('unavailable'));

test('a gym account cannot become a trainer', () =>
    expect(saveTrainerProfile(gym)).rejects.toThrow("A gym account can't be a trainer."));

test('a moderator who becomes a trainer keeps the role', async () => {
    const moderator = await createMember({ type: 'moderator' });

    await saveTrainerProfile(moderator);

    expect((await readDocument(`users/${moderator.id}`)).type).toBe('moderator');
});
