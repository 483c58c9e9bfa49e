/** A tab that shows one of its `panes` under a segmented control. The route holds which. */
import { useNavigation, useRoute } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import renderScreenLayout from '../navigation/renderScreenLayout.js';
import { spacing } from '../theme.js';
import Screen from './Screen.js';
import SegmentedControl from './SegmentedControl.js';

/** @param panes `[{ value, label, Pane }]` */
export default function PaneScreen({ panes }) {
    const navigation = useNavigation();
    const route = useRoute();
    const { value, Pane } = panes.find((pane) => pane.value === route.params?.pane) ?? panes[0];

    return (
        <Screen>
            <SegmentedControl
                label={route.name}
                options={panes}
                value={value}
                style={styles.segments}
                onChange={(pane) => navigation.setParams({ pane })}
            />
            {/* A pane that crashes leaves the control, and so the other panes, usable. */}
            <Fragment key={value}>{renderScreenLayout({ route, children: <Pane /> })}</Fragment>
        </Screen>
    );
}

const styles = StyleSheet.create({
    segments: { marginHorizontal: spacing.gutter, marginVertical: spacing.sm },
});
