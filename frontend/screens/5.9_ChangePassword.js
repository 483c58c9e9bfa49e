/** Change password: takes the new one, then has the member sign in again before saving it. */
import changePassword from '../../backend/auth/changePassword.js';
import AppText from '../components/AppText.js';
import NewPasswordForm from '../components/auth/NewPasswordForm.js';
import SignInAgainSheet from '../components/auth/SignInAgainSheet.js';
import FormScreen from '../components/FormScreen.js';
import showToast from '../helper/showToast.js';
import useGoBack from '../hooks/useGoBack.js';
import useSignInAgain from '../hooks/useSignInAgain.js';
import { colors } from '../theme.js';

export default function ChangePassword() {
    const goBack = useGoBack();
    const { signInAgain, sheetProps } = useSignInAgain();

    async function savePassword(password) {
        if (!(await signInAgain())) return;
        await changePassword(password);
        showToast('Password changed.');
        goBack();
    }

    return (
        <FormScreen title="Change password">
            <AppText color={colors.secondaryText}>
                Changing your password signs you out on every other device.
            </AppText>
            <NewPasswordForm onSubmit={savePassword} />
            <SignInAgainSheet {...sheetProps} />
        </FormScreen>
    );
}
