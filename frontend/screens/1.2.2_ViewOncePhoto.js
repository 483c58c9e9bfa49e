/** The one view of a view-once photo. Leaving the screen has the server delete it. */
import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import { useEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import { closeViewOnce, getViewOnceQuery } from '../../backend/chat/viewOnce.js';
import PhotoViewer from '../components/1.2_Conversation/PhotoViewer.js';
import IconButton from '../components/IconButton.js';
import ReportSheet from '../components/report/ReportSheet.js';
import { colors } from '../theme.js';

export default function ViewOncePhoto({ route }) {
    const [view] = useState(() => ({ messageId: route.params.messageId, requestId: uuid.v4() }));
    const [isReporting, setIsReporting] = useState(false);
    const query = useQuery(getViewOnceQuery(view));
    const { dataUri, sender } = query.data ?? {};

    // If the close is never sent, the server deletes the photo when the view's lease ends.
    useEffect(() => () => closeViewOnce(view).catch(noop), [view]);

    const reportButton = (
        <IconButton
            icon={Flag}
            label="Report"
            color={colors.onDark}
            onPress={() => setIsReporting(true)}
        />
    );

    return (
        <>
            <PhotoViewer
                query={query}
                uri={dataUri}
                cachePolicy="none"
                footnote="Opens once, then deleted."
                right={dataUri && reportButton}
            />
            {isReporting && (
                <ReportSheet
                    title="Report photo"
                    targetType="message"
                    targetId={view.messageId}
                    member={sender}
                    onClose={() => setIsReporting(false)}
                />
            )}
        </>
    );
}
