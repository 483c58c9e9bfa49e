/** Floats above the tab bar once the member has followed a suggested account. */
import { StyleSheet } from 'react-native';
import useBottomInset from '../../hooks/useBottomInset.js';
import { radii, shadows } from '../../theme.js';
import Button from '../Button.js';

export default function ShowFeedButton({ onPress }) {
    const bottom = useBottomInset();
    return <Button label="Show my feed" style={[styles.button, { bottom }]} onPress={onPress} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        alignSelf: 'center',
        borderRadius: radii.button,
        boxShadow: shadows.floating,
    },
});
