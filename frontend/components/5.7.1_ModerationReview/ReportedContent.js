/** The copy of the content that the server made for a report. */
import dayjs from 'dayjs';
import VoicePlayerProvider from '../1.2_Conversation/VoicePlayerProvider.js';
import AppText from '../AppText.js';
import Card from '../Card.js';
import ReportedMedia from './ReportedMedia.js';
import VoiceNoteButton from './VoiceNoteButton.js';

export default function ReportedContent({ report: { content, createdAt } }) {
    return (
        <Card>
            <AppText variant="caption">
                Copied {dayjs(createdAt).format('D MMM YYYY, HH:mm')}
            </AppText>
            {Boolean(content.text) && <AppText selectable>{content.text}</AppText>}
            {!content.text && content.media.length === 0 && (
                <AppText variant="secondary">There was no text or file to copy.</AppText>
            )}
            {content.media.map((item) =>
                item.kind === 'audio' ? (
                    <VoicePlayerProvider key={item.id}>
                        <VoiceNoteButton mediaId={item.id} />
                    </VoicePlayerProvider>
                ) : (
                    <ReportedMedia key={item.id} item={item} />
                ),
            )}
        </Card>
    );
}
