/** Tells the member when a shot that outlived the app has been saved as a draft. */
import { useEffect } from 'react';
import recoverPickedMedia from '../../backend/drafts/recoverPickedMedia.js';
import showError from '../helper/showError.js';
import showToast from '../helper/showToast.js';
import useSession from './useSession.js';

const RECOVERED_MESSAGE = 'Liftfolk had to restart. What you picked is in Create, under Drafts.';

export default function usePickedMediaRecovery() {
    const { userId } = useSession();
    useEffect(() => {
        recoverPickedMedia(userId).then(
            (draft) => draft && showToast(RECOVERED_MESSAGE),
            showError,
        );
    }, [userId]);
}
