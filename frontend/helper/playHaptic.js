/** Plays the light haptic that confirms a like, match, check-in or streak day. */
import { noop } from 'es-toolkit';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export default function playHaptic() {
    // A device without a vibration motor rejects; the action itself has already succeeded.
    impactAsync(ImpactFeedbackStyle.Light).catch(noop);
}
