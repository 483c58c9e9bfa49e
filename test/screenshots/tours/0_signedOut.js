/** Tours of the screens before the tabs: sign-up, sign-in, Profile Setup and a ban. */
import { createEmail } from '../../support/accounts.js';
import { closeLayer, fillField, scrollToEnd, waitForLayer } from '../steps.js';

export default function listSignedOutTours({ onboardingAccount, bannedMember, moderatedMember }) {
    const requestCode = [fillField('Email or phone number', createEmail()), 'Send code'];
    return [
        {
            name: '0-signed-out',
            member: null,
            captures: {
                welcome: ['/'],
                join: ['Sign up'],
                'join-errors': ['Sign up'],
                'community-rules': ['Read the rules'],
                privacy: ['Back', 'Privacy policy'],
                support: ['Contact support'],
                'sign-in': ['/sign-in'],
                'code-sign-in': ['Use a code instead'],
                'password-reset': ['Back', 'Forgot your password?'],
                'code-entry': [...requestCode, 'Reset password'],
            },
        },
        {
            name: '0-setup',
            member: onboardingAccount,
            captures: {
                member: ['/'],
                'photo-source': ['Add photo'],
                'gym-picker': [closeLayer, /^Home gym/],
                'gym-errors': [closeLayer, 'Gym', 'Finish', scrollToEnd],
                cancel: ['Cancel'],
            },
        },
        { name: '0-ban', member: bannedMember, captures: { notice: ['/'] } },
        { name: '0-removal', member: moderatedMember, captures: { notice: ['/', waitForLayer] } },
    ];
}
