/** The palette of a text overlay. */
import { capitalize } from 'es-toolkit/string';
import { StyleSheet, View } from 'react-native';
import { TEXT_COLOR_IDS } from '../../../functions/domain/recipeSchemas.js';
import { colors, overlayColors, radii } from '../../theme.js';
import CheckIcon from '../CheckIcon.js';
import Touchable from '../Touchable.js';
import OptionScroller from './OptionScroller.js';

export default function ColorSwatches({ value, onChange }) {
    return (
        <OptionScroller label="Text colour" gap={0}>
            {TEXT_COLOR_IDS.map((colorId) => (
                <Touchable
                    key={colorId}
                    role="radio"
                    label={capitalize(colorId)}
                    isSelected={colorId === value}
                    onPress={() => onChange(colorId)}
                >
                    <View
                        style={[styles.swatch, { backgroundColor: overlayColors[colorId].color }]}
                    >
                        {colorId === value && (
                            <CheckIcon size={18} color={overlayColors[colorId].contrast} />
                        )}
                    </View>
                </Touchable>
            ))}
        </OptionScroller>
    );
}

const styles = StyleSheet.create({
    swatch: {
        width: 32,
        height: 32,
        alignItems: 'center',
        alignSelf: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: radii.pill,
    },
});
