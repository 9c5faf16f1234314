import { Linking } from 'react-native';

import { OhAlso } from '@/modules/ohalso';
import type { Links, Outbox, QuickAccess } from '@/types/quickAccess';

export function createDeviceOutbox(): Outbox {
  return {
    recoverCaptures: () => OhAlso.recoverCaptures(),
    addChangeListener(listener) {
      const subscription = OhAlso.addListener('onOutboxChanged', listener);
      return () => subscription.remove();
    },
  };
}

export function createDeviceQuickAccess(): QuickAccess {
  return {
    setShadeEnabled: (isEnabled) => OhAlso.setShadeEnabled(isEnabled),
    setShadeStatus: (text) => OhAlso.setShadeStatus(text),
    getState: () => OhAlso.getQuickAccessState(),
    requestAddTile: () => OhAlso.requestAddTile(),
    requestPinWidget: (kind) => OhAlso.requestPinWidget(kind),
  };
}

export function createDeviceLinks(): Links {
  return {
    addListener(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      void Linking.getInitialURL().then((url) => {
        if (url && isSubscribed) listener(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
