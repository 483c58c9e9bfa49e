/** Asks for the microphone and pauses playback, then calls `onStart`. */
import Microphone2 from 'iconsax-react-nativejs/dist/esm/Microphone2';
import { useContext } from 'react';
import requestMicrophone from '../../helper/chat/requestMicrophone.js';
import showError from '../../helper/showError.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';
import { VoicePlayerContext } from './VoicePlayerProvider.js';

export default function RecordButton({ onStart }) {
    const player = useContext(VoicePlayerContext);

    async function startRecording() {
        if (!(await requestMicrophone())) return;
        player.pause();
        onStart();
    }

    return (
        <IconButton
            icon={Microphone2}
            label="Record a voice note"
            color={colors.action}
            onPress={() => startRecording().catch(showError)}
        />
    );
}
