import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FocusGuardView, OhAlso } from '@/modules/ohalso';
import type { FocusGuardProps, HardwareKeyboard } from '@/types/hardwareKeyboard';

const styles = StyleSheet.create({ guard: { position: 'absolute' } });

function FocusGuard(props: FocusGuardProps): ReactNode {
  return <FocusGuardView style={styles.guard} {...props} />;
}

export function createDeviceHardwareKeyboard(): HardwareKeyboard {
  return {
    addSubmitListener(listener) {
      const subscription = OhAlso.addListener('onSubmitShortcut', () => listener());
      return () => subscription.remove();
    },
    FocusGuard,
  };
}
