/** The base of every control: a spring on press, a 44-point target, and a role, name and state. */
import Bounceable from '@freakycoder/react-native-bounceable';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, opacities, sizes } from '../theme.js';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];

function getSelectionProps(role, isSelected) {
    if (isSelected === undefined) {
        return {};
    }
    if (CHECKABLE_ROLES.includes(role)) {
        return { 'aria-checked': isSelected };
    }
    if (role === 'button') {
        // Browsers read aria-pressed; phones read accessibilityState.
        return { 'aria-pressed': isSelected, accessibilityState: { selected: isSelected } };
    }
    return { 'aria-selected': isSelected };
}

export default function Touchable({
    label,
    role = 'button',
    isSelected,
    isWide = false,
    style,
    ...pressableProps
}) {
    const isMotionReduced = useReducedMotion();
    const isRow = StyleSheet.flatten(style)?.flexDirection === 'row';
    const targetStyle = [styles.target, isRow ? styles.centeredRow : styles.centeredColumn, style];
    const controlProps = {
        role,
        'aria-label': label,
        ...getSelectionProps(role, isSelected),
        ...pressableProps,
    };

    if (isMotionReduced) {
        return (
            <Pressable
                style={({ pressed }) => [targetStyle, pressed && styles.pressed]}
                {...controlProps}
            />
        );
    }
    return (
        <Bounceable
            bounceEffectIn={isWide ? motion.widePressedScale : motion.pressedScale}
            useNativeDriver={Platform.OS !== 'web'}
            style={targetStyle}
            {...controlProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    pressed: { opacity: opacities.pressed },
    centeredRow: { alignItems: 'center' },
    centeredColumn: { justifyContent: 'center' },
});
