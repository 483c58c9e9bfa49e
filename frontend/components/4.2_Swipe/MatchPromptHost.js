/** Mounted on every screen. Watches for new matches if the member has a dating profile. */
import useDatingProfile from '../../hooks/dating/useDatingProfile.js';
import MatchWatcher from './MatchWatcher.js';

export default function MatchPromptHost() {
    const { data: datingProfile } = useDatingProfile();
    return datingProfile ? <MatchWatcher datingProfile={datingProfile} /> : null;
}
