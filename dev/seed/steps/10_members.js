/** Signs up the gyms and members. Those with a `role` get the logins in dev/accounts.json. */
import { DAY_MS } from '../../../functions/domain/time.js';
import { adminAuth, adminDb } from '../../stack/admin.js';
import { PALETTE_NAMES } from '../pictures/drawPicture.js';
import readJson from '../readJson.js';
import runAction from '../runAction.js';
import uploadPicture from '../uploadPicture.js';

const LOGINS = readJson('../accounts.json');
const ACCOUNT_AGE_MS = 120 * DAY_MS;
const GYM_OWNER_BIRTH_DATE = '1984-06-01';
const AVATAR_SIZE = 480;
const AVATAR_SCENES = ['barbell', 'kettlebell', 'plate', 'dumbbell', 'rings', 'stopwatch', 'shoe'];

function getAvatar(index) {
    return {
        scene: AVATAR_SCENES[index % AVATAR_SCENES.length],
        palette: PALETTE_NAMES[index % PALETTE_NAMES.length],
        width: AVATAR_SIZE,
        height: AVATAR_SIZE,
    };
}

async function signUpMember(details, index, now) {
    const { handle, name, role, birthDate, bio, type, homeGymId, gym, isPrivate = false } = details;
    const login = LOGINS.find((candidate) => candidate.role === role);
    const email = login?.email ?? `${handle}@liftfolk.test`;
    const user = await adminAuth.createUser({
        email,
        password: login?.password,
        emailVerified: true,
    });
    const member = { ...details, id: user.uid, email, isPrivate, homeGymId: homeGymId ?? user.uid };

    const registration = { birthDate, acceptsRules: true, utcOffsetMin: 0 };
    await runAction(member, 'accounts', 'registerUser', registration, { now });
    const photo = await uploadPicture(member, getAvatar(index));
    const profile = { handle, name, type, photo, homeGymId, gym };
    await runAction(member, 'accounts', 'createProfile', profile, { now });

    await adminDb.doc(`profiles/${member.id}`).update({ bio, isPrivate });
    await adminDb
        .doc(`users/${member.id}`)
        .update({ isAddressConfirmed: true, type: role === 'moderator' ? role : type });
    return member;
}

export default async function seedMembers(town) {
    async function addMembers(detailsList) {
        const members = await Promise.all(
            detailsList.map((details, index) =>
                signUpMember(details, town.members.length + index, town.now - ACCOUNT_AGE_MS),
            ),
        );
        town.members.push(...members);
        return members;
    }

    town.gyms = await addMembers(
        readJson('content/gyms.json').map((gym) => ({
            ...gym,
            type: 'gym',
            birthDate: GYM_OWNER_BIRTH_DATE,
            gym,
        })),
    );
    await addMembers(
        readJson('content/members.json').map((details) => ({
            type: 'member',
            homeGymId: town.getMember(details.gymHandle).id,
            ...details,
        })),
    );
    for (const { role } of LOGINS) {
        town.accounts[role] = town.members.find((member) => member.role === role);
    }
}
