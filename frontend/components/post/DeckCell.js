/** A FlashList cell stacked by index, because recycling reorders the overlapping cards. */
import { View } from 'react-native';

export default function DeckCell({ index, style, ...viewProps }) {
    return <View style={[style, { zIndex: index }]} {...viewProps} />;
}
