import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUiActions, useUiState } from '@/contexts/UiContext';
import { selectHasOpenSheet, type ToastOptions } from '@/contexts/uiStore';
import { SPACING } from '@/design';

import { DoubleTapGuard } from './DoubleTapGuard';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { StyledText } from './StyledText';
import { useStyles } from './ToastHost.styles';
import { Touchable } from './Touchable';

const SHORT_TIMEOUT_MS = 4000;
const LONG_TIMEOUT_MS = 10000;

/** Extends `defaultTimeoutMs` to Android's "Time to take action" accessibility setting. */
function useRecommendedTimeout(defaultTimeoutMs: number): number {
  const [timeoutMs, setTimeoutMs] = useState(defaultTimeoutMs);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    void AccessibilityInfo.getRecommendedTimeoutMillis(defaultTimeoutMs).then(setTimeoutMs);
  }, [defaultTimeoutMs]);
  return timeoutMs;
}

interface ToastProps {
  toast: ToastOptions;
  onButtonPress(): void;
}

function Toast({ toast: { message, isError, action }, onButtonPress }: ToastProps): ReactNode {
  const styles = useStyles();
  const { dismissToast } = useUiActions();
  const [hasFocus, setHasFocus] = useState(false);
  const isLongLived = Boolean(action || isError);
  const timeoutMs = useRecommendedTimeout(isLongLived ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);

  useEffect(() => {
    if (hasFocus) return;
    const timer = setTimeout(dismissToast, timeoutMs);
    return () => clearTimeout(timer);
  }, [hasFocus, timeoutMs, dismissToast]);

  function handleActionPress(): void {
    onButtonPress();
    action?.onPress();
  }

  return (
    <View
      style={[styles.toast, !isLongLived && styles.passive]}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
    >
      {isError && <Icon name="alert-circle" color="brandTextInverse" />}
      <StyledText color="textInverse" style={styles.message}>
        {message}
      </StyledText>
      <View style={styles.buttons}>
        {action && (
          <Touchable onPress={handleActionPress} style={styles.action}>
            <StyledText variant="bodyStrong" color="brandTextInverse">
              {action.label}
            </StyledText>
          </Touchable>
        )}
        {isLongLived && (
          <IconButton
            icon="close"
            iconSize="md"
            label="Dismiss"
            color="textInverse"
            onPress={onButtonPress}
          />
        )}
      </View>
    </View>
  );
}

/** The live region for toasts: above the bottom controls, or at the top while a sheet is open. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useUiState((state) => state.toast);
  const toastClearance = useUiState((state) => state.toastClearance);
  const { dismissToast, startTapGuard } = useUiActions();
  const tapGuardCount = useUiState((state) => state.tapGuardCount);
  const isOverSheet = useUiState((state) => state.toast !== null && selectHasOpenSheet(state));
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const position = isOverSheet
    ? { top: insets.top + SPACING.sm }
    : { bottom: Math.max(insets.bottom, keyboardHeight + toastClearance) + SPACING.md };

  function handleButtonPress(): void {
    startTapGuard();
    dismissToast();
  }

  return (
    <>
      {/* An undoable action removes a row, and the next row takes its position. */}
      {toast?.action && <DoubleTapGuard key={`action-${toast.key}`} />}
      {tapGuardCount > 0 && <DoubleTapGuard key={tapGuardCount} />}
      <LiveRegion role="status" style={[styles.host, position]}>
        {toast && <Toast key={toast.key} toast={toast} onButtonPress={handleButtonPress} />}
      </LiveRegion>
    </>
  );
}
