import { type ReactNode, startTransition, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useUiState } from '@/contexts/UiContext';
import { useIdleEffect } from '@/hooks/useIdleEffect';

import { SheetFrame } from './SheetFrame';
import { useStyles } from './SheetHost.styles';

/** Renders the stack of open sheets. Mounted once, above the navigator. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const sheets = useUiState((state) => state.sheets);
  const nextSheetKey = useUiState((state) => state.nextSheetKey);
  // An edge-to-edge window is not resized for the keyboard, so the sheets are inset by its height.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [hostHeight, setHostHeight] = useState(0);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  // Mounting a frame is most of the cost of opening a sheet, so the next one is mounted in advance.
  const [preloadedKey, setPreloadedKey] = useState<number | null>(null);
  useIdleEffect(sheets.length === 0, () => startTransition(() => setPreloadedKey(nextSheetKey)));
  const sheetKeys = sheets.map((sheet) => sheet.key);
  const frameKeys = preloadedKey === nextSheetKey ? [...sheetKeys, preloadedKey] : sheetKeys;

  return (
    <View
      // Otherwise each change of `pointerEvents` reparents the sheets, which blurs their fields.
      collapsable={false}
      style={[styles.host, sheets.some((sheet) => sheet.isClosing) && styles.blockingTouches]}
      onLayout={(event) => setHostHeight(event.nativeEvent.layout.height)}
    >
      {hostHeight > 0 &&
        frameKeys.map((key, index) => (
          <SheetFrame
            key={key}
            sheetKey={key}
            sheet={sheets[index]}
            isTopmost={key === topSheet?.key}
            hostHeight={hostHeight}
            keyboardHeight={keyboardHeight}
          />
        ))}
    </View>
  );
}
