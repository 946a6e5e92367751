import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerModalSheet } from '../../store/overlayStore.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { DURATIONS_MS, SPACING } from '../../theme/themes.js';

const ANIMATION_CONFIG = { duration: DURATIONS_MS.medium };
const MAX_HEIGHT_FRACTIONS = { modal: 0.88, nonModal: 0.6 };

/**
 * A bottom sheet above the navigator, open while it is mounted and its screen has focus. `onClose` must unmount
 * it. Unless `isModal` is false, a backdrop blocks the screen behind it.
 */
export function Sheet(sheetProps) {
  const isFocused = useIsFocused();

  return (
    isFocused && (
      <Portal>
        <SheetOverlay {...sheetProps} />
      </Portal>
    )
  );
}

function SheetOverlay({ isModal = true, onClose, children }) {
  const styles = useStyles(createStyles);
  const { bottom } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  useEffect(() => (isModal ? registerModalSheet() : undefined), [isModal]);

  return (
    <Animated.View
      entering={FadeIn.duration(DURATIONS_MS.short)}
      exiting={FadeOut.duration(DURATIONS_MS.short)}
      accessibilityViewIsModal={isModal}
      onAccessibilityEscape={onClose}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {isModal && (
        <Pressable role="button" aria-label="Dismiss" onPress={() => onClose()} style={styles.backdrop} />
      )}
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={DragIndicator}
        maxDynamicContentSize={windowHeight * MAX_HEIGHT_FRACTIONS[isModal ? 'modal' : 'nonModal']}
        enablePanDownToClose
        onClose={onClose}
      >
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + SPACING.md }}>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

// The library's own background and handle are announced as sliders.

function SheetBackground({ style }) {
  return <View style={[style, useStyles(createStyles).background]} />;
}

function DragIndicator() {
  return <View style={useStyles(createStyles).dragIndicator} />;
}

const createStyles = ({ colors, floatingShadow, radii, sizes, spacing }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  dragIndicator: {
    alignSelf: 'center',
    width: sizes.chip,
    height: spacing.xs,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.inputBorder,
  },
});
