import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Screen readers announce changes to its content. Android would flatten a plain `View` away. */
export function LiveRegion(props: ViewProps): ReactNode {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
