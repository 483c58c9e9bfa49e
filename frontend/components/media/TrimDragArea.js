/** A part of the filmstrip that drags sideways from `timeSec`, reporting the time it reaches. */
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

export default function TrimDragArea({ timeSec, pointsPerSec, onDrag, ...viewProps }) {
    const origin = useSharedValue({ timeSec, x: 0 });
    const pan = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-2, 2])
        .onBegin(({ absoluteX }) => origin.set({ timeSec, x: absoluteX }))
        .onUpdate(({ absoluteX }) => {
            onDrag(origin.get().timeSec + (absoluteX - origin.get().x) / pointsPerSec);
        });
    return (
        <GestureDetector gesture={pan}>
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}
