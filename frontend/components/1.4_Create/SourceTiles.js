/** The gallery and camera buttons. `onSelect` receives the options for pickMedia. */
import Camera from 'iconsax-react-nativejs/dist/esm/Camera';
import Video from 'iconsax-react-nativejs/dist/esm/Video';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import GalleryTile from './GalleryTile.js';
import SourceTile from './SourceTile.js';

// Android's camera opens for either a photo or a video, so each kind has its own button.
const CAMERA_TILES = {
    image: { icon: Camera, label: 'Camera', description: 'Take a photo' },
    video: { icon: Video, label: 'Record', description: 'Film a set' },
};

export default function SourceTiles({ kinds, maxCount, description, pendingOptions, onSelect }) {
    const isBusy = Boolean(pendingOptions);
    return (
        <>
            <GalleryTile
                description={description}
                isLoading={pendingOptions?.source === 'gallery'}
                disabled={isBusy}
                onPress={() => onSelect({ source: 'gallery', kinds, maxCount })}
            />
            <View style={styles.cameras}>
                {kinds.map((kind) => (
                    <SourceTile
                        key={kind}
                        {...CAMERA_TILES[kind]}
                        isLoading={
                            pendingOptions?.source === 'camera' && pendingOptions.kinds[0] === kind
                        }
                        disabled={isBusy}
                        style={styles.camera}
                        onPress={() => onSelect({ source: 'camera', kinds: [kind] })}
                    />
                ))}
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    cameras: { flexDirection: 'row', gap: spacing.md },
    camera: { flex: 1 },
});
