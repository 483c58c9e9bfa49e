/** Buttons that do what a drag and a pinch on the canvas do. */
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import ArrowDown from 'iconsax-react-nativejs/dist/esm/ArrowDown';
import ArrowLeft from 'iconsax-react-nativejs/dist/esm/ArrowLeft';
import ArrowRight from 'iconsax-react-nativejs/dist/esm/ArrowRight';
import ArrowUp from 'iconsax-react-nativejs/dist/esm/ArrowUp';
import Minus from 'iconsax-react-nativejs/dist/esm/Minus';
import { StyleSheet, View } from 'react-native';
import IconButton from '../IconButton.js';

const MOVE_STEP = 0.05;
const SCALE_STEP = 1.2;

export default function NudgeButtons({ shrinkLabel, growLabel, onMove, onScale }) {
    const buttons = [
        {
            icon: Minus,
            label: shrinkLabel,
            variant: 'tinted',
            onPress: () => onScale(1 / SCALE_STEP),
        },
        { icon: Add, label: growLabel, variant: 'tinted', onPress: () => onScale(SCALE_STEP) },
        { icon: ArrowLeft, label: 'Move left', onPress: () => onMove(-MOVE_STEP, 0) },
        { icon: ArrowUp, label: 'Move up', onPress: () => onMove(0, -MOVE_STEP) },
        { icon: ArrowDown, label: 'Move down', onPress: () => onMove(0, MOVE_STEP) },
        { icon: ArrowRight, label: 'Move right', onPress: () => onMove(MOVE_STEP, 0) },
    ];
    return (
        <View style={styles.buttons}>
            {buttons.map((button) => (
                <IconButton key={button.label} variant="neutral" iconSize={20} {...button} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
});
