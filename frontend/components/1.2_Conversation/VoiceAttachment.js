/** A voice note in a bubble. */
import useAttachmentUri from '../../hooks/chat/useAttachmentUri.js';
import VoiceNote from './VoiceNote.js';

export default function VoiceAttachment({ message, palette, onLongPress }) {
    const uri = useAttachmentUri(message);
    return (
        <VoiceNote note={{ ...message.media, uri }} palette={palette} onLongPress={onLongPress} />
    );
}
