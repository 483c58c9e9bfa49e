/** Account deletion: what it erases, then signing in again and a final confirmation. */
import { useMutation } from '@tanstack/react-query';
import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Judge from 'iconsax-react-nativejs/dist/esm/Judge';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import deleteAccount from '../../backend/privacy/deleteAccount.js';
import { MODERATION_RETENTION_DAYS } from '../../functions/domain/moderation.js';
import PolicyCard from '../components/0.7_CommunityRules/PolicyCard.js';
import ExportRow from '../components/5.3_Settings/ExportRow.js';
import SettingsPage from '../components/5.3_Settings/SettingsPage.js';
import SignInAgainSheet from '../components/auth/SignInAgainSheet.js';
import Banner from '../components/Banner.js';
import Button from '../components/Button.js';
import FormError from '../components/FormError.js';
import confirmAction from '../helper/confirmAction.js';
import describeError from '../helper/describeError.js';
import showToast from '../helper/showToast.js';
import useSession from '../hooks/useSession.js';
import useSignInAgain from '../hooks/useSignInAgain.js';

const CONSEQUENCES = [
    {
        icon: EyeSlash,
        title: 'Straight away',
        text: "You're hidden from everyone and signed out. Your Tracker, drafts and unsent posts are wiped from this phone.",
    },
    {
        icon: Trash,
        title: 'Within a day',
        text: 'Your profile, posts, comments, likes, follows, streak, matches and messages are erased. One-to-one chats go for both people.',
    },
    {
        icon: Judge,
        title: 'What we keep',
        text: `Only reports and moderators' decisions, if there are any, for up to ${MODERATION_RETENTION_DAYS} days.`,
    },
];

export default function DeleteAccount() {
    const { userId, user } = useSession();
    const { signInAgain, sheetProps } = useSignInAgain();
    const deletion = useMutation({
        mutationFn: () => deleteAccount(userId),
        onSuccess: () => showToast('Your account has been deleted.'),
    });

    async function confirmDeletion() {
        if (!(await signInAgain())) return;
        const isConfirmed = await confirmAction({
            title: 'Delete your account?',
            message: "This can't be undone.",
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (isConfirmed) deletion.mutate();
    }

    return (
        <SettingsPage title="Delete account">
            {CONSEQUENCES.map((consequence) => (
                <PolicyCard key={consequence.title} {...consequence} />
            ))}
            {user.type === 'gym' && (
                <Banner
                    variant="warning"
                    message="Your Gym Page goes too, with its check-ins, trainer links and collaborations."
                />
            )}
            <ExportRow />
            <FormError message={deletion.error && describeError(deletion.error)} />
            <Button
                label="Delete my account"
                variant="danger"
                size="large"
                isLoading={deletion.isPending}
                onPress={confirmDeletion}
            />
            <SignInAgainSheet {...sheetProps} />
        </SettingsPage>
    );
}
