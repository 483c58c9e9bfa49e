/** A dark one-line Tag, readable over any picture. Touches pass through it. */
import { StyleSheet } from 'react-native';
import Tag from '../Tag.js';

export default function MediaPill({ style, ...tagProps }) {
    return <Tag variant="onPhoto" numberOfLines={1} style={[styles.pill, style]} {...tagProps} />;
}

const styles = StyleSheet.create({ pill: { alignSelf: 'center', pointerEvents: 'none' } });
