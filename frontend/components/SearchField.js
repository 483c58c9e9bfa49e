/** A pill-shaped search input with a clear button. */
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme.js';
import AppTextInput from './AppTextInput.js';
import IconButton from './IconButton.js';

export default function SearchField({
    label = 'Search',
    placeholder = label,
    value,
    onChangeText,
    style,
    ...inputProps
}) {
    return (
        <View style={[styles.field, style]}>
            <SearchNormal1 size={18} color={colors.secondaryText} />
            <AppTextInput
                role="searchbox"
                aria-label={label}
                placeholder={placeholder}
                value={value}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={styles.input}
                onChangeText={onChangeText}
                {...inputProps}
            />
            {Boolean(value) && (
                <IconButton
                    icon={CloseCircle}
                    iconVariant="Bold"
                    iconSize={18}
                    label="Clear"
                    color={colors.idleIcon}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        paddingLeft: 14,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
    input: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
