/** The tappable area of a card's media. Screen readers use the card's buttons instead. */
import { Pressable, StyleSheet } from 'react-native';

export default function MediaPressable({ style = StyleSheet.absoluteFill, ...pressableProps }) {
    return <Pressable accessible={false} tabIndex={-1} style={style} {...pressableProps} />;
}
