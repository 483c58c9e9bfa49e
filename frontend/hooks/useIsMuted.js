/** The one mute switch for music and video. Each launch starts muted. */
import { create } from 'zustand';

const useSoundStore = create(() => ({ isMuted: true }));

export function setIsMuted(isMuted) {
    useSoundStore.setState({ isMuted });
}

export default function useIsMuted() {
    return useSoundStore((sound) => sound.isMuted);
}
