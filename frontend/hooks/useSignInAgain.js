/**
 * The step before a sensitive action. Render `<SignInAgainSheet {...sheetProps} />`;
 * `signInAgain()` opens it and resolves with whether the member proved who they are.
 */
import { useState } from 'react';

export default function useSignInAgain() {
    const [request, setRequest] = useState(null);

    function finishRequest(isSignedIn) {
        request?.resolve(isSignedIn);
        setRequest(null);
    }

    return {
        signInAgain: () => new Promise((resolve) => setRequest({ resolve })),
        sheetProps: {
            isOpen: request !== null,
            onSignedIn: () => finishRequest(true),
            onClose: () => finishRequest(false),
        },
    };
}
