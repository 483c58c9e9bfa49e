/** How each type of post is presented. */
import ArrangeHorizontalSquare from 'iconsax-react-nativejs/dist/esm/ArrangeHorizontalSquare';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import Story from 'iconsax-react-nativejs/dist/esm/Story';
import VideoPlay from 'iconsax-react-nativejs/dist/esm/VideoPlay';
import { MAX_PHOTOS_PER_POST } from '../../../functions/domain/postSchemas.js';
import { MAX_VIDEO_SEC } from '../../../functions/domain/videoLimits.js';

export const POST_TYPES = {
    photo: {
        icon: Gallery,
        label: 'Post',
        title: 'New post',
        description: `Up to ${MAX_PHOTOS_PER_POST} photos`,
    },
    reel: {
        icon: VideoPlay,
        label: 'Reel',
        title: 'New reel',
        description: `A video of up to ${MAX_VIDEO_SEC} seconds`,
    },
    story: {
        icon: Story,
        label: 'Story',
        title: 'New story',
        description: 'One photo or video, for 24 hours',
    },
    transformation: {
        icon: ArrangeHorizontalSquare,
        label: 'Transformation',
        title: 'New transformation',
        description: 'A before and an after photo',
    },
};
