/** The error under a form field. A screen reader announces it when it appears. */
import AppText from './AppText.js';

export default function FieldError({ message }) {
    return (
        <AppText variant="error" role="alert" aria-live="polite">
            {message}
        </AppText>
    );
}
