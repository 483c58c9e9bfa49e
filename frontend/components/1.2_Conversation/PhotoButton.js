/** Picks photos from the camera or the gallery, then previews them for sending. */
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import { memo, useState } from 'react';
import chooseMedia from '../../helper/chooseMedia.js';
import showError from '../../helper/showError.js';
import { colors } from '../../theme.js';
import IconButton from '../IconButton.js';
import MediaSourceSheet from '../media/MediaSourceSheet.js';
import Sheet from '../Sheet.js';
import PhotoSendForm from './PhotoSendForm.js';

const MAX_PHOTOS = 10;

function PhotoButton({ conversationId, onSend }) {
    const [isSourceOpen, setIsSourceOpen] = useState(false);
    const [assets, setAssets] = useState([]);
    const clearAssets = () => setAssets([]);

    function choosePhotos(source) {
        chooseMedia({ source, maxCount: MAX_PHOTOS }).then(setAssets, showError);
    }

    return (
        <>
            <IconButton
                icon={Gallery}
                label="Add a photo"
                color={colors.action}
                onPress={() => setIsSourceOpen(true)}
            />
            <MediaSourceSheet
                isOpen={isSourceOpen}
                title="Add a photo"
                onSelect={choosePhotos}
                onClose={() => setIsSourceOpen(false)}
            />
            <Sheet
                isOpen={assets.length > 0}
                title={assets.length > 1 ? `Send ${assets.length} photos` : 'Send photo'}
                onClose={clearAssets}
            >
                <PhotoSendForm
                    conversationId={conversationId}
                    assets={assets}
                    onSend={onSend}
                    onSent={clearAssets}
                />
            </Sheet>
        </>
    );
}

export default memo(PhotoButton);
