import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

type OverflowFocusProps = Pick<ScrollViewProps, 'tabIndex' | 'onLayout' | 'onContentSizeChange'>;

/** Props that make a scroll view a tab stop while it overflows, so a keyboard can scroll plain text. */
export function useOverflowFocusProps(): OverflowFocusProps {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    tabIndex: Math.floor(contentHeight) > Math.ceil(viewportHeight) ? 0 : undefined,
    onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
}

export function ScrollArea(props: Omit<ScrollViewProps, keyof OverflowFocusProps>): ReactNode {
  const overflowFocusProps = useOverflowFocusProps();
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} {...overflowFocusProps} />;
}
