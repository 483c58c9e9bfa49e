/** The parts of video playback that differ in a browser. `view` is a VideoView. */
import { noop } from 'es-toolkit/function';
import { Platform } from 'react-native';

const phonePlayback = {
    play: (player) => player.play(),
    hasPicture: () => true,
};

const browserPlayback = {
    // player.play() leaves the element's promise unhandled, and a pause rejects that promise.
    play(player, view) {
        const element = view.nativeRef.current;
        element.play().catch((error) => {
            // Before the first tap on a page, only muted video may play.
            if (error.name !== 'NotAllowedError') return;
            player.muted = true;
            element.play().catch(noop);
        });
    },
    // A browser without the video's codec loads the sound alone.
    hasPicture: (view) => view.nativeRef.current.videoWidth > 0,
};

export default Platform.OS === 'web' ? browserPlayback : phonePlayback;
