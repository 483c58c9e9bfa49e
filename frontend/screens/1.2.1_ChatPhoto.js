/** A photo from a chat, at full size. */
import { useQuery } from '@tanstack/react-query';
import getMessageQuery from '../../backend/chat/getMessageQuery.js';
import getMediaUrl from '../../backend/media/getMediaUrl.js';
import PhotoViewer from '../components/1.2_Conversation/PhotoViewer.js';

export default function ChatPhoto({ route }) {
    const query = useQuery(getMessageQuery(route.params.messageId));
    const { media, body, vanish } = query.data ?? {};
    return (
        <PhotoViewer
            query={query}
            uri={media?.id && getMediaUrl(media.id)}
            cachePolicy={vanish ? 'memory' : 'disk'}
            footnote={body}
        />
    );
}
