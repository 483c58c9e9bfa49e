/** The base of every control: a spring on press, a 44-point target, and a role, name and state. */
import Bounceable from '@freakycoder/react-native-bounceable';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion, sizes } from '../theme.js';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
const REDUCED_MOTION_SCALE = 0.99;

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
    const pressedScale = isWide ? motion.widePressedScale : motion.pressedScale;
    const isRow = StyleSheet.flatten(style)?.flexDirection === 'row';
    return (
        <Bounceable
            role={role}
            aria-label={label}
            {...getSelectionProps(role, isSelected)}
            bounceEffectIn={isMotionReduced ? REDUCED_MOTION_SCALE : pressedScale}
            useNativeDriver={Platform.OS !== 'web'}
            style={[styles.target, isRow ? styles.centeredRow : styles.centeredColumn, style]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
    centeredRow: { alignItems: 'center' },
    centeredColumn: { justifyContent: 'center' },
});
