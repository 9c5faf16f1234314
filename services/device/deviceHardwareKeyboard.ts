import { OhAlso } from '@/modules/ohalso';
import { FocusGuard } from '@/modules/ohalso/FocusGuard';
import type { HardwareKeyboard } from '@/types/hardwareKeyboard';

export function createDeviceHardwareKeyboard(): HardwareKeyboard {
  return {
    addSubmitListener(listener) {
      const subscription = OhAlso.addListener('onSubmitShortcut', () => listener());
      return () => subscription.remove();
    },
    FocusGuard,
  };
}
