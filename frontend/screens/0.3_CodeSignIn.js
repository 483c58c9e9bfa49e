/** Sign-in with an emailed or texted code. An email proved for the first time needs a new password. */
import { useState } from 'react';
import resetPassword from '../../backend/auth/resetPassword.js';
import signInWithCode from '../../backend/auth/signInWithCode.js';
import CodeFlow from '../components/auth/CodeFlow.js';
import FormIntro from '../components/auth/FormIntro.js';
import NewPasswordForm from '../components/auth/NewPasswordForm.js';
import FormScreen from '../components/FormScreen.js';

export default function CodeSignIn() {
    const [pendingReset, setPendingReset] = useState(null);

    async function submitCode({ address, code }) {
        const { resetCode } = await signInWithCode({ address, code });
        if (resetCode) setPendingReset({ address, code: resetCode });
    }

    if (pendingReset) {
        return (
            <FormScreen>
                <FormIntro
                    title="Secure your account"
                    message="You've just confirmed this email for the first time. Choose a password so that only you can get in."
                />
                <NewPasswordForm
                    onSubmit={(password) => resetPassword({ ...pendingReset, password })}
                />
            </FormScreen>
        );
    }
    return (
        <CodeFlow
            title="Sign in with a code"
            message="We'll email or text it to you."
            purpose="signIn"
            submitLabel="Sign in"
            onSubmit={submitCode}
        />
    );
}
