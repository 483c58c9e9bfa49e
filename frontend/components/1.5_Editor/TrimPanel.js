/** The Trim tool of a video. */
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme.js';
import VideoTrimmer from '../media/VideoTrimmer.js';

export default function TrimPanel({ editor: { item, updateItem } }) {
    return (
        <View style={styles.panel}>
            <VideoTrimmer
                uri={item.uris.source}
                video={item}
                trim={item.trim}
                onChange={(trim) => updateItem(() => ({ trim }))}
            />
        </View>
    );
}

const styles = StyleSheet.create({ panel: { paddingHorizontal: spacing.gutter } });
