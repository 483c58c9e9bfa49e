/** A client that calls the Auth SDK directly can neither keep an address from its owner nor add a way in. */
import { deleteUser, EmailAuthProvider, linkWithCredential, updateEmail } from 'firebase/auth';
import { ADDRESS_TAKEN_MESSAGE } from '../../functions/domain/authSchemas.js';
import {
    checkAccess,
    createConfirmedMember,
    createEmail,
    FULL_ACCESS,
    hasAuthUser,
    NO_ACCESS,
    resetPassword,
    signInWithEmail,
} from '../support/accounts.js';
import { createAccount, createMember, registerAccount } from '../support/members.js';

const NEW_PASSWORD = 'a brand new password';

test.each([
    ['an Auth record with no User document', createAccount],
    ['an account with no profile', registerAccount],
])("an email's owner signs up in place of %s", async (_description, createHolder) => {
    const holder = await createHolder();

    const owner = await createConfirmedMember(holder.email);

    expect(await hasAuthUser({ uid: holder.id })).toBe(false);
    expect((await signInWithEmail(holder.email, owner.password)).id).toBe(owner.id);
});

test("an email's owner signs up after a member set it on their own Auth record", async () => {
    const member = await createMember();
    const email = createEmail();
    await updateEmail(member.auth.currentUser, email);

    const owner = await createConfirmedMember(email);

    expect(owner.id).not.toBe(member.id);
    expect((await signInWithEmail(email, owner.password)).id).toBe(owner.id);
});

test('an email and password linked to a phone account give no access', async () => {
    const member = await createConfirmedMember();
    const email = createEmail();
    await linkWithCredential(
        member.auth.currentUser,
        EmailAuthProvider.credential(email, NEW_PASSWORD),
    );

    const session = await signInWithEmail(email, NEW_PASSWORD);

    expect(await checkAccess(session)).toEqual(NO_ACCESS);
});

test("a member's email cannot be registered again after Auth releases it", async () => {
    const member = await createMember();
    await updateEmail(member.auth.currentUser, createEmail());

    await expect(registerAccount({ email: member.email })).rejects.toThrow(ADDRESS_TAKEN_MESSAGE);
});

test.each([
    ['given another email', (authUser) => updateEmail(authUser, createEmail())],
    ['deleted', deleteUser],
])('a reset recovers an account whose Auth record was %s', async (_description, changeAuthUser) => {
    const member = await createMember();
    await changeAuthUser(member.auth.currentUser);

    await resetPassword(member.email, NEW_PASSWORD);

    const session = await signInWithEmail(member.email, NEW_PASSWORD);
    expect(session.id).toBe(member.id);
    expect(await checkAccess(session)).toEqual(FULL_ACCESS);
});
