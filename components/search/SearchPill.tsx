import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';

import { useStyles } from './SearchPill.styles';

interface SearchPillProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SearchPill({ style, children }: SearchPillProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      <Icon name="search" color="textSecondary" />
      {children}
    </View>
  );
}
