import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUiState } from '@/contexts/UiContext';

import { useStyles } from './HeaderBar.styles';
import { IconButton } from './IconButton';

/** The top row of a screen, below the status bar. During multi-select it shows the selection bar. */
export function HeaderBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const selectionBar = useUiState((state) => (isFocused ? state.selectionBar : null));

  return (
    <View style={[{ paddingTop: insets.top }, Boolean(selectionBar) && styles.selecting]}>
      <View style={styles.row}>{selectionBar ?? children}</View>
    </View>
  );
}

export function HeaderBackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label="Back" color="text" onPress={navigation.goBack} />;
}
