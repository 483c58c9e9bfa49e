/** The form field `type`: a tile each for member, trainer and gym. */
import Buildings2 from 'iconsax-react-nativejs/dist/esm/Buildings2';
import MedalStar from 'iconsax-react-nativejs/dist/esm/MedalStar';
import Weight from 'iconsax-react-nativejs/dist/esm/Weight';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme.js';
import AppText from '../AppText.js';
import Touchable from '../Touchable.js';

const LABEL = 'Account type';
const ACCOUNT_TYPES = {
    member: { label: 'Member', Icon: Weight, hint: 'Post your training and find your people.' },
    trainer: { label: 'Trainer', Icon: MedalStar, hint: 'Also list your gyms and specialties.' },
    gym: { label: 'Gym', Icon: Buildings2, hint: 'Run a gym page where members check in.' },
};

export default function AccountTypeField({ control }) {
    const { value, onChange } = useController({
        control,
        name: 'type',
        rules: { deps: ['name'] },
    }).field;
    return (
        <View style={styles.field}>
            <AppText variant="labelStrong">{LABEL}</AppText>
            <View role="radiogroup" aria-label={LABEL} style={styles.tiles}>
                {Object.entries(ACCOUNT_TYPES).map(([type, { label, Icon }]) => {
                    const isSelected = type === value;
                    const color = isSelected ? colors.action : colors.secondaryText;
                    return (
                        <Touchable
                            key={type}
                            role="radio"
                            label={label}
                            isSelected={isSelected}
                            style={[styles.tile, isSelected && styles.selectedTile]}
                            onPress={() => onChange(type)}
                        >
                            <Icon
                                size={24}
                                variant={isSelected ? 'Bold' : 'Linear'}
                                color={color}
                            />
                            <AppText variant="link" color={color}>
                                {label}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
            <AppText variant="caption">{ACCOUNT_TYPES[value].hint}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    tiles: { flexDirection: 'row', gap: spacing.sm },
    tile: {
        flex: 1,
        alignItems: 'center',
        gap: spacing.xs,
        paddingVertical: spacing.md,
        borderWidth: 1.5,
        borderColor: colors.surface,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    selectedTile: { borderColor: colors.action, backgroundColor: colors.tint },
});
