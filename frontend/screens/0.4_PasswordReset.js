/** Password reset with an emailed or texted code. */
import resetPassword from '../../backend/auth/resetPassword.js';
import CodeFlow from '../components/auth/CodeFlow.js';

export default function PasswordReset() {
    return (
        <CodeFlow
            hasNewPassword
            title="Reset your password"
            message="We'll email or text you a code first."
            purpose="reset"
            submitLabel="Reset password"
            onSubmit={resetPassword}
        />
    );
}
