/** A button that looks like the search field and opens Search. */
import { useNavigation } from '@react-navigation/native';
import SearchNormal1 from 'iconsax-react-nativejs/dist/esm/SearchNormal1';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export const SEARCH_PLACEHOLDER = 'People, gyms, trainers';

export default function SearchButton({ style }) {
    const navigation = useNavigation();
    return (
        <Touchable
            isWide
            label="Search people, gyms, trainers"
            style={[styles.button, style]}
            onPress={() => navigation.navigate('Search')}
        >
            <SearchNormal1 size={18} color={colors.secondaryText} />
            <AppText color={colors.secondaryText}>{SEARCH_PLACEHOLDER}</AppText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: 14,
        borderRadius: radii.pill,
        backgroundColor: colors.surface,
    },
});
