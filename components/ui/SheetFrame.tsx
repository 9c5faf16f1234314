import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo, Pressable, View, type ViewInstance } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUiState } from '@/contexts/UiContext';
import type { StackedSheet } from '@/contexts/uiStore';
import { DURATION_MS, SPACING } from '@/design';
import { useBackButton } from '@/hooks/useBackButton';

import { DoubleTapGuard } from './DoubleTapGuard';
import { FocusScope } from './FocusScope';
import { HANDLE_AREA_HEIGHT, useStyles } from './SheetFrame.styles';

const ANIMATION_CONFIG = { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) };
/** How long the owner has to close a swiped-down sheet before it returns, as after a failed save. */
const REOPEN_DELAY_MS = 400;
/**
 * Not part of `topInset`: BottomSheet ignores a move to position 0 when its container resizes, which
 * would leave the footer of a full-height sheet behind the keyboard.
 */
const MIN_TOP_GAP = SPACING.lg;

interface SheetFrameProps {
  sheet: StackedSheet;
  isTopmost: boolean;
  hostHeight: number;
  keyboardHeight: number;
}

/** Moves keyboard focus into the dialog. It runs before the `autoFocus` of a field in the content. */
function focusOnMount(view: ViewInstance | null): void {
  view?.focus();
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return (
    <View testID="sheet-handle" style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** Reads the store itself, so that new content does not render BottomSheet again. */
function SheetContent({ sheetKey }: { sheetKey: number }): ReactNode {
  return useUiState(({ sheets }) => sheets.find(({ key }) => key === sheetKey)?.content);
}

/** The backdrop, animation, gestures and focus handling of one sheet. */
export function SheetFrame({
  sheet,
  isTopmost,
  hostHeight,
  keyboardHeight,
}: SheetFrameProps): ReactNode {
  const { key, label, isClosing, isDismissible, onClose } = sheet;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const removeSheet = useUiState((state) => state.removeSheet);
  const bottomSheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  useBackButton(isTopmost, onClose);

  // Android has no dialog role, so TalkBack would not say that a sheet has opened.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    backdropOpacity.set(withTiming(isClosing ? 0 : 1, ANIMATION_CONFIG));
    if (!isClosing) return;
    bottomSheetRef.current?.forceClose();
    // A timer, because BottomSheet reports no close for a sheet that had not finished opening.
    const timer = setTimeout(() => removeSheet(key), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isClosing, key, removeSheet, backdropOpacity]);

  useEffect(() => {
    if (swipeCount === 0 || isClosing) return;
    const timer = setTimeout(() => bottomSheetRef.current?.expand(), REOPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [swipeCount, isClosing]);

  // Through state, so that BottomSheet's `onClose` keeps its identity when the owner renders.
  const requestClose = useEffectEvent(() => {
    if (!isClosing) onClose();
  });
  useEffect(() => {
    if (swipeCount > 0) requestClose();
  }, [swipeCount]);

  const contentBounds = {
    maxHeight: hostHeight - insets.top - MIN_TOP_GAP - keyboardHeight - HANDLE_AREA_HEIGHT,
    paddingBottom: SPACING.md + (keyboardHeight > 0 ? 0 : insets.bottom),
  };

  return (
    <FocusScope isActive={isTopmost} style={styles.fill}>
      <View role="dialog" aria-modal aria-label={label} style={styles.fill}>
        <Animated.View style={[styles.fill, styles.backdrop, backdropStyle]}>
          <Pressable
            ref={focusOnMount}
            accessible={false}
            tabIndex={-1}
            onPress={isDismissible ? () => onClose() : undefined}
            style={[styles.fill, styles.dismissArea]}
          />
          <View style={[styles.keyboardUnderlay, { height: keyboardHeight }]} />
        </Animated.View>
        <BottomSheet
          ref={bottomSheetRef}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          topInset={insets.top}
          bottomInset={keyboardHeight}
          android_keyboardInputMode="adjustResize"
          enablePanDownToClose={isDismissible}
          // Only the handle drags, so fields, pickers and lists keep their own gestures.
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          handleComponent={SheetHandle}
          backgroundComponent={null}
          style={styles.sheet}
          onClose={() => setSwipeCount((count) => count + 1)}
        >
          <BottomSheetView style={[styles.content, contentBounds]}>
            <SheetContent sheetKey={key} />
          </BottomSheetView>
        </BottomSheet>
        <DoubleTapGuard />
      </View>
    </FocusScope>
  );
}
