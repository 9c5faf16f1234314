import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Pressable,
  type StyleProp,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';

import { useUiActions, useUiState } from '@/contexts/UiContext';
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
  sheetKey: number;
  /** Undefined while the frame is mounted in advance, hidden and empty. */
  sheet: StackedSheet | undefined;
  isTopmost: boolean;
  hostHeight: number;
  keyboardHeight: number;
}

/** Moves keyboard focus into the dialog. */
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

interface SheetContentProps {
  sheetKey: number;
  style: StyleProp<ViewStyle>;
}

/** Reads the store itself, so that new content does not render BottomSheet again. */
function SheetContent({ sheetKey, style }: SheetContentProps): ReactNode {
  const content = useUiState((state) => state.sheetContents[sheetKey]);
  // BottomSheet starts to open when BottomSheetView first reports its height.
  return content ? <BottomSheetView style={style}>{content}</BottomSheetView> : null;
}

/** The backdrop, animation, gestures and focus handling of one sheet. */
export function SheetFrame({
  sheetKey,
  sheet,
  isTopmost,
  hostHeight,
  keyboardHeight,
}: SheetFrameProps): ReactNode {
  const { label, isClosing = false, isDismissible = true } = sheet ?? {};
  const isPresented = sheet !== undefined;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { removeSheet } = useUiActions();
  const bottomSheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));

  // Stable, so that opening and closing do not render BottomSheet.
  const requestClose = useLatestCallback(() => {
    if (!isClosing) sheet?.onClose();
  });

  function handleSwipeDown(): void {
    setSwipeCount((count) => count + 1);
    requestClose();
  }

  useBackButton(isTopmost, requestClose);

  // Android has no dialog role, so TalkBack would not say that a sheet has opened.
  useEffect(() => {
    if (label) AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  useEffect(() => {
    if (!isPresented) return;
    backdropOpacity.set(withTiming(isClosing ? 0 : 1, ANIMATION_CONFIG));
    if (!isClosing) return;
    bottomSheetRef.current?.forceClose();
    // A timer, because BottomSheet reports no close for a sheet that had not finished opening.
    const timer = setTimeout(() => removeSheet(sheetKey), ANIMATION_CONFIG.duration);
    return () => clearTimeout(timer);
  }, [isPresented, isClosing, sheetKey, removeSheet, backdropOpacity]);

  useEffect(() => {
    if (swipeCount === 0 || isClosing) return;
    const timer = setTimeout(() => bottomSheetRef.current?.expand(), REOPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [swipeCount, isClosing]);

  const contentBounds = {
    maxHeight: hostHeight - insets.top - MIN_TOP_GAP - keyboardHeight - HANDLE_AREA_HEIGHT,
    paddingBottom: SPACING.md + (keyboardHeight > 0 ? 0 : insets.bottom),
  };

  return (
    <FocusScope
      isActive={isTopmost || !isPresented}
      style={[styles.fill, !isPresented && styles.hidden]}
    >
      <View
        collapsable={false}
        role={isPresented ? 'dialog' : undefined}
        aria-modal={isPresented}
        aria-hidden={!isPresented}
        aria-label={label}
        style={styles.fill}
      >
        <Animated.View style={[styles.fill, styles.backdrop, backdropStyle]}>
          {isPresented && (
            <Pressable
              ref={sheet.hasAutoFocusField ? undefined : focusOnMount}
              accessible={false}
              tabIndex={-1}
              onPress={isDismissible ? requestClose : undefined}
              style={[styles.fill, styles.dismissArea]}
            />
          )}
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
          onClose={handleSwipeDown}
        >
          <SheetContent sheetKey={sheetKey} style={[styles.content, contentBounds]} />
        </BottomSheet>
        {isPresented && <DoubleTapGuard />}
      </View>
    </FocusScope>
  );
}
