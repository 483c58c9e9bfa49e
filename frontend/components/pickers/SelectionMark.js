/** The circle at the end of a selectable row. The row itself carries the checked state. */
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme.js';
import CheckIcon from '../CheckIcon.js';

export default function SelectionMark({ isSelected }) {
    return (
        <View aria-hidden style={[styles.mark, isSelected && styles.selected]}>
            {isSelected && <CheckIcon size={16} color={colors.onAction} />}
        </View>
    );
}

const styles = StyleSheet.create({
    mark: {
        width: sizes.icon,
        height: sizes.icon,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderColor: colors.idleIcon,
        borderRadius: radii.pill,
    },
    selected: { borderColor: colors.action, backgroundColor: colors.action },
});
