/** Explore: search, the category chips and the chosen category's mosaic. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import trimExplorePosts from '../../backend/explore/trimExplorePosts.js';
import { CATEGORIES } from '../../functions/domain/categories.js';
import Mosaic from '../components/2_Explore/Mosaic.js';
import { CATEGORY_OPTIONS } from '../components/CategoryChips.js';
import ChipRow from '../components/ChipRow.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import SearchButton from '../components/SearchButton.js';
import { spacing } from '../theme.js';

export default function Explore() {
    const [category, setCategory] = useState(CATEGORIES[0]);

    function changeCategory(nextCategory) {
        if (nextCategory !== category) trimExplorePosts(nextCategory);
        setCategory(nextCategory);
    }

    return (
        <Screen>
            <SearchButton style={styles.search} />
            <ChipRow
                label="Category"
                options={CATEGORY_OPTIONS}
                value={category}
                style={styles.chips}
                onChange={changeCategory}
            />
            <OfflineBanner />
            <Mosaic key={category} category={category} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    search: { marginTop: spacing.sm, marginHorizontal: spacing.gutter },
    chips: { marginVertical: 6 },
});
