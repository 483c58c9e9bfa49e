/** One presentation of a Sheet: the library's modal, its keyboard behavior and its ways to close. */
import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useDismissRequest from '../hooks/useDismissRequest.js';
import { colors, motion, radii, spacing } from '../theme.js';
import SheetBackdrop from './SheetBackdrop.js';
import SheetContents from './SheetContents.js';

const ANIMATION = { duration: motion.moveMs, easing: Easing.out(Easing.cubic) };

export default function SheetModal({
    onClose,
    size = 'auto',
    tallHeight = '85%',
    canSwipeToClose = true,
    ...contentsProps
}) {
    const navigation = useContext(NavigationContext);
    const route = useContext(NavigationRouteContext);
    const insets = useSafeAreaInsets();
    const modalRef = useRef(null);
    const closeHandlerRef = useRef(onClose);
    const requestClose = useCallback(() => closeHandlerRef.current(), []);

    useEffect(() => {
        const modal = modalRef.current;
        closeHandlerRef.current = onClose;
        // The sheet outlives this component while it animates out, and must not close its successor.
        return () => {
            closeHandlerRef.current = () => modal.forceClose();
        };
    }, [onClose]);
    useEffect(() => {
        Keyboard.dismiss();
        modalRef.current.present();
    }, []);
    useEffect(() => navigation?.addListener('blur', requestClose), [navigation, requestClose]);
    useDismissRequest(requestClose);

    const renderBackdrop = useCallback(
        (backdropProps) => <SheetBackdrop {...backdropProps} onPress={requestClose} />,
        [requestClose],
    );

    const isTall = size === 'tall';
    // The modal renders in a portal outside the screen, so the screen's contexts are provided again.
    const contents = (
        <NavigationContext value={navigation}>
            <NavigationRouteContext value={route}>
                <SheetContents isTall={isTall} onClose={requestClose} {...contentsProps} />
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
            style={styles.sheet}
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
});
