/** What stays mounted on every screen while a member is signed in. */
import HealthSync from '../components/3.1_Tracker/HealthSync.js';
import MatchPromptHost from '../components/4.2_Swipe/MatchPromptHost.js';
import NotificationListener from '../components/NotificationListener.js';
import PositionSync from '../components/PositionSync.js';
import usePickedMediaRecovery from '../hooks/usePickedMediaRecovery.js';
import usePreloadVideoToolkit from '../hooks/usePreloadVideoToolkit.js';
import useRemovalNotice from '../hooks/useRemovalNotice.js';
import useStreakHaptic from '../hooks/useStreakHaptic.js';

export default function MemberListeners() {
    usePreloadVideoToolkit();
    useStreakHaptic();
    usePickedMediaRecovery();
    useRemovalNotice();
    return (
        <>
            <NotificationListener />
            <MatchPromptHost />
            <HealthSync />
            <PositionSync />
        </>
    );
}
