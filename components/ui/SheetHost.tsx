import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useUiState } from '@/contexts/UiContext';

import { SheetFrame } from './SheetFrame';
import { useStyles } from './SheetHost.styles';

/** Renders the stack of open sheets. Mounted once, above the navigator. */
export function SheetHost(): ReactNode {
  const styles = useStyles();
  const sheets = useUiState((state) => state.sheets);
  // An edge-to-edge window is not resized for the keyboard, so the sheets are inset by its height.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [hostHeight, setHostHeight] = useState(0);
  const topSheet = sheets.findLast((sheet) => !sheet.isClosing);

  return (
    <View
      // Otherwise each change of `pointerEvents` reparents the sheets, which blurs their fields.
      collapsable={false}
      style={[styles.host, sheets.some((sheet) => sheet.isClosing) && styles.blockingTouches]}
      onLayout={(event) => setHostHeight(event.nativeEvent.layout.height)}
    >
      {hostHeight > 0 &&
        sheets.map((sheet) => (
          <SheetFrame
            key={sheet.key}
            sheet={sheet}
            isTopmost={sheet === topSheet}
            hostHeight={hostHeight}
            keyboardHeight={keyboardHeight}
          />
        ))}
    </View>
  );
}
