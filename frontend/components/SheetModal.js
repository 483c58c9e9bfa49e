/** One presentation of a Sheet: the library's modal, its keyboard behavior and its ways to close. */
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDismissRequest from '../hooks/useDismissRequest.js';
import usePropsStore from '../hooks/usePropsStore.js';
import useSheetPresentation from '../hooks/useSheetPresentation.js';
import { colors, motion, radii, shadows, spacing } from '../theme.js';
import SheetBackdrop from './SheetBackdrop.js';
import SheetContents from './SheetContents.js';

const ANIMATION = { duration: motion.moveMs, easing: Easing.out(Easing.cubic) };

export default function SheetModal({
    onClose,
    size = 'auto',
    tallHeight = '85%',
    canSwipeToClose = true,
    hasScrim = true,
    title,
    footer,
    children,
}) {
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);
    const propsStore = usePropsStore({ title, footer, children });
    const insets = useSafeAreaInsets();
    const { sheetId, modalRef, requestClose, closeIfUnmounted } = useSheetPresentation(onClose);
    useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);
    useDismissRequest(requestClose);

    const renderBackdrop = useCallback(
        (backdropProps) => (
            <SheetBackdrop {...backdropProps} hasScrim={hasScrim} onPress={requestClose} />
        ),
        [hasScrim, requestClose],
    );

    const isTall = size === 'tall';
    // The modal renders in a portal outside the screen, so the screen's contexts are provided again.
    const contents = (
        <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
                <SheetContents
                    sheetId={sheetId}
                    isTall={isTall}
                    onClose={requestClose}
                    propsStore={propsStore}
                />
            </NavigationRouteContext>
        </NavigationContext>
    );
    return (
        <BottomSheetModal
            ref={modalRef}
            stackBehavior="push"
            snapPoints={isTall ? [tallHeight] : undefined}
            enableDynamicSizing={!isTall}
            enablePanDownToClose={canSwipeToClose}
            enableOverDrag={false}
            overDragResistanceFactor={0}
            enableBlurKeyboardOnGesture
            keyboardBehavior="interactive"
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.sm}
            animationConfigs={ANIMATION}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backdropComponent={renderBackdrop}
            backgroundComponent={null}
            handleComponent={null}
            style={[styles.sheet, !hasScrim && styles.raised]}
            onChange={closeIfUnmounted}
            onDismiss={requestClose}
        >
            {isTall ? (
                contents
            ) : (
                <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                    {contents}
                </BottomSheetScrollView>
            )}
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create({
    sheet: {
        overflow: 'hidden',
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
        backgroundColor: colors.background,
    },
    raised: { boxShadow: shadows.floating },
});
